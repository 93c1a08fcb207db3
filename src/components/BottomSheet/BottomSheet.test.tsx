import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { ToastHost } from '@/components/ToastHost/ToastHost';
import { setServices } from '@/services/services';
import { dismissToast, showToast } from '@/store/useToastStore';

import { createStandInServices } from '../../../dev/standIns/createStandInServices';
import { advanceTime } from '../../../dev/testing/testEnvironment';
import { pressControl } from '../../../dev/testing/userActions';
import { BottomSheet } from './BottomSheet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Sheets({ hasFirst = true, first = false, second = false, onClose = () => {}, onClosed }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      {hasFirst && (
        <BottomSheet title="First" visible={first} onClose={onClose} onClosed={onClosed}>
          <DateTimeRow
            label="Nested"
            mode="time"
            timeZone="UTC"
            value={new Date(0)}
            onChange={() => {}}
          />
        </BottomSheet>
      )}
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
  setServices(createStandInServices('http://api.test'));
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

describe('the picker of a sheet', () => {
  async function openNestedSheet(props = {}) {
    await renderSheets({ first: true, ...props });
    await pressControl('button', /^Nested/);
  }

  const listNativeModals = () =>
    screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

  test('has no native modal of its own', async () => {
    await openNestedSheet();
    expect(screen.getByRole('heading')).toHaveTextContent('Nested');
    expect(listNativeModals()).toHaveLength(1);
  });

  test('uncovers its parent when it closes', async () => {
    await openNestedSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(await recordTransition({ first: true })).toEqual(['First+Nested', 'First']);
  });

  test('closes with its parent', async () => {
    await openNestedSheet();
    expect(await recordTransition({})).toEqual(['Nested', '']);
  });

  test('does not block the next sheet after its parent is unmounted', async () => {
    await openNestedSheet();
    expect(await recordTransition({ hasFirst: false, second: true })).toEqual(['Second']);
  });

  test('is the one that the back button closes', async () => {
    const onClose = jest.fn();
    await openNestedSheet({ onClose });
    fireEvent(listNativeModals()[0], 'requestClose');
    await advanceTime(1000);
    expect(screen.getByRole('heading')).toHaveTextContent('First');
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a toast shows once over a sheet, and stays when the sheet closes', async () => {
  await renderSheets({ first: true });
  act(() => showToast({ message: 'Change failed.' }));
  expect(screen.getAllByText('Change failed.')).toHaveLength(1);
  await recordTransition({});
  expect(screen.getAllByText('Change failed.')).toHaveLength(1);
});
