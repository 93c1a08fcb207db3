import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NoticeBanner } from './NoticeBanner';

test.each([
  [true, [['Pairing failed.']]],
  [false, []],
])('with announced = %s the announcements are %j', (announced, expectedCalls) => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<NoticeBanner announced={announced} message="Pairing failed." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
