import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost/ToastHost';
import { dismissToast, showToast } from '@/store/useToastStore';

import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';
import { BottomSheet } from './BottomSheet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Sheets({ first = false, second = false, nested = false, onClose = () => {}, onClosed }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <BottomSheet title="First" visible={first} onClose={onClose} onClosed={onClosed}>
        <BottomSheet title="Nested" visible={nested} onClose={onClose} />
      </BottomSheet>
      <BottomSheet title="Second" visible={second} onClose={onClose} />
      <ToastHost edge="bottom" />
    </SafeAreaProvider>
  );
}

async function renderSheets(props) {
  render(<Sheets {...props} />);
  await advanceTime(1000);
}

/** Applies `props`, and returns each set of titles that is on screen during the next second. */
async function recordTransition(props) {
  screen.rerender(<Sheets {...props} />);
  const titleSets = new Set();
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
    titleSets.add(
      screen
        .queryAllByRole('heading')
        .map((heading) => heading.props.children)
        .join('+'),
    );
    await advanceTime(10);
  }
  return [...titleSets];
}

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
});

test('a tap outside asks to close', async () => {
  const onClose = jest.fn();
  await renderSheets({ first: true, onClose });
  await pressControl('button', 'Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('onClosed is called once after the closing animation', async () => {
  const onClosed = jest.fn();
  await renderSheets({ first: true, onClosed });
  await recordTransition({ onClosed });
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a sheet opens only after the closing one is gone', async () => {
  await renderSheets({ first: true });
  expect(await recordTransition({ second: true })).toEqual(['First', 'Second']);
});

test('a sheet that a sibling replaced returns after it', async () => {
  await renderSheets({ first: true });
  await recordTransition({ first: true, second: true });
  expect(await recordTransition({ first: true })).toEqual(['Second', 'First']);
});

test('a sheet closes only after the sheet nested in it', async () => {
  await renderSheets({ first: true });
  await recordTransition({ first: true, nested: true });
  expect(await recordTransition({ nested: true })).toEqual(['First+Nested', 'First', '']);
});

test('a toast shows once over a sheet, and stays when the sheet closes', async () => {
  await renderSheets({ first: true });
  act(() => showToast({ message: 'Change failed.' }));
  expect(screen.getAllByText('Change failed.')).toHaveLength(1);
  await recordTransition({});
  expect(screen.getAllByText('Change failed.')).toHaveLength(1);
});
