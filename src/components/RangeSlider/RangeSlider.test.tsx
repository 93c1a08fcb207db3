import Slider from '@react-native-community/slider';
import { render, screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';

import { setPreferences } from '@/localization/usePreferenceStore';

import { RangeSlider } from './RangeSlider';

test.each([
  ['en', false, { ios: false, android: false }],
  ['ar', false, { ios: true, android: true }],
  ['en', true, { ios: true, android: false }],
  ['ar', true, { ios: false, android: true }],
])('in %s with I18nManager.isRTL = %s, `inverted` is %j', (language, isRTL, expected) => {
  setPreferences({ language });
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  render(<RangeSlider label="Radius" value={2} valueText="2" min={0} max={4} step={1} />);
  expect(screen.UNSAFE_getByType(Slider).props.inverted).toBe(expected[Platform.OS]);
});
