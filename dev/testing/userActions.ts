import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './testEnvironment';

/** Waits 1 s, which also covers the setpoint debounce. */
async function waitForAnimations(): Promise<void> {
  // An animation starts only once React has rendered, at the end of an `act` scope.
  await advanceTime(0);
  await advanceTime(1000);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForAnimations();
}

/** Begins a pan at the first of `events`, moves through the others, and ends it in `finalState`. */
export async function firePanGesture(
  testId: string,
  events: object[],
  finalState: State = State.END,
): Promise<void> {
  const [start, ...moves] = events;
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...moves,
      { ...moves.at(-1), state: finalState },
    ]),
  );
  await waitForAnimations();
}
