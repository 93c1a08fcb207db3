import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

interface SheetStackState {
  /** The sheets whose `visible` is true, oldest first. Only the last one is shown. */
  requestedIds: string[];
  /** The sheet whose native modal is on screen, from its opening until its dismissal has ended. */
  presentedId: string | null;
}

function createSheetStack() {
  return createStore<SheetStackState>(() => ({ requestedIds: [], presentedId: null }));
}

/** iOS lets each window present one modal at a time, so the app and each sheet have a stack. */
export const SheetHostContext = createContext({ stack: createSheetStack(), isActive: true });

/** Returns whether a sheet covers the calling component's window. */
export function useIsCoveredBySheet(): boolean {
  return useStore(use(SheetHostContext).stack, (state) => state.presentedId !== null);
}

/**
 * Decides when a sheet's modal is shown. It opens only after its sibling has been dismissed, and
 * closes only after a sheet nested in it has been: iOS ignores or freezes on any other order.
 */
export function useSheetPresentation(visible: boolean) {
  const id = useId();
  const { stack, isActive: isHostActive } = use(SheetHostContext);
  const [nestedStack] = useState(createSheetStack);
  const isRequested = visible && isHostActive;
  const isLastRequested = useStore(stack, (state) => state.requestedIds.at(-1) === id);
  const presentedId = useStore(stack, (state) => state.presentedId);
  const hasNestedSheet = useStore(nestedStack, (state) => state.presentedId !== null);
  const isActive = isRequested && isLastRequested && (presentedId ?? id) === id;

  useLayoutEffect(() => {
    if (!isRequested) return;
    stack.setState(({ requestedIds }) => ({ requestedIds: [...requestedIds, id] }));
    return () =>
      stack.setState(({ requestedIds }) => ({
        requestedIds: requestedIds.filter((requestedId) => requestedId !== id),
      }));
  }, [id, isRequested, stack]);

  useLayoutEffect(() => {
    if (isActive && presentedId === null) stack.setState({ presentedId: id });
  }, [id, isActive, presentedId, stack]);

  useLayoutEffect(() => () => releaseStack(stack, id), [id, stack]);

  return {
    isShown: isActive || hasNestedSheet,
    nestedHost: { stack: nestedStack, isActive },
    reportDismissal: () => releaseStack(stack, id),
  };
}

function releaseStack(stack: ReturnType<typeof createSheetStack>, sheetId: string): void {
  if (stack.getState().presentedId === sheetId) stack.setState({ presentedId: null });
}
