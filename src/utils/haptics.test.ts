import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic } from './haptics';

test("a step plays the platform's own tick", () => {
  playSelectionHaptic();
  const expectedFunction = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
