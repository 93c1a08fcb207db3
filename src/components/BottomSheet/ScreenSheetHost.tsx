import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { IsScreenFocusedContext } from './sheetStack';

function ScreenSheetHost({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return <IsScreenFocusedContext value={isFocused}>{children}</IsScreenFocusedContext>;
}

/**
 * A navigator's `screenLayout` that shows a screen's sheets only while it is focused. A native modal
 * would otherwise stay above the screen that a notification opens, and still edit its own room.
 */
export function renderScreenSheetHost({ children }: PropsWithChildren): ReactElement {
  return <ScreenSheetHost>{children}</ScreenSheetHost>;
}
