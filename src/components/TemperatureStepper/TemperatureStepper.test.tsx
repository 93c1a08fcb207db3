import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { playLimitHaptic } from '@/utils/haptics';

import { advanceTime } from '../../../dev/testing/testEnvironment';
import { TemperatureStepper } from './TemperatureStepper';

jest.mock('@/utils/haptics');

function StatefulStepper({ initialC }) {
  const [valueC, setValueC] = useState(initialC);
  return (
    <TemperatureStepper label="Target" valueC={valueC} minC={5} maxC={35} onChange={setValueC} />
  );
}

const getIncreaseButton = () => screen.getByRole('button', { name: 'Increase Target' });
const getValue = () => screen.getByRole('adjustable', { name: 'Target' });

async function advanceRepeats(repeatCount) {
  for (let index = 0; index < repeatCount; index++) await advanceTime(140);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('holding a button repeats its step until the release', async () => {
  render(<StatefulStepper initialC={20} />);
  fireEvent(getIncreaseButton(), 'longPress');
  await advanceRepeats(3);
  fireEvent(getIncreaseButton(), 'pressOut');
  await advanceRepeats(3);
  expect(getValue()).toHaveAccessibilityValue({ text: '22.0°' });
});

test('a long press that is released before the next render steps once', () => {
  render(<StatefulStepper initialC={20} />);
  act(() => {
    fireEvent(getIncreaseButton(), 'longPress');
    fireEvent(getIncreaseButton(), 'pressOut');
  });
  expect(getValue()).toHaveAccessibilityValue({ text: '20.5°' });
});

test('holding stops at the limit with one haptic', async () => {
  render(<StatefulStepper initialC={34} />);
  fireEvent(getIncreaseButton(), 'longPress');
  await advanceRepeats(5);
  expect(getValue()).toHaveAccessibilityValue({ text: '35.0°' });
  expect(getIncreaseButton()).toBeDisabled();
  expect(playLimitHaptic).toHaveBeenCalledTimes(1);
});

test.each([
  [20, '19.5°'],
  [5, '5.0°'],
])("a screen reader's decrement from %d gives %s", (initialC, expectedText) => {
  render(<StatefulStepper initialC={initialC} />);
  fireEvent(getValue(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(getValue()).toHaveAccessibilityValue({ text: expectedText });
});
