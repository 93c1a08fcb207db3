import { useIsFocused } from 'expo-router';
import { use, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { SheetHostContext } from './sheetStack';

function ScreenSheetHost({ children }: PropsWithChildren) {
  const { stack } = use(SheetHostContext);
  const isActive = useIsFocused();
  const host = useMemo(() => ({ stack, isActive }), [stack, isActive]);
  return <SheetHostContext value={host}>{children}</SheetHostContext>;
}

/**
 * A navigator's `screenLayout` that shows a screen's sheets only while it is focused. A native modal
 * would otherwise stay above the screen that a notification opens, and still edit its own room.
 */
export function renderScreenSheetHost({ children }: PropsWithChildren): ReactElement {
  return <ScreenSheetHost>{children}</ScreenSheetHost>;
}
