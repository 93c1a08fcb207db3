import { createContext, use, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

interface SheetStackState {
  /** The sheets whose `visible` is true, oldest first. Only the last one is shown. */
  requestedIds: string[];
  /** The sheet whose native modal is on screen, from its opening until its dismissal has ended. */
  presentedId: string | null;
}

const useSheetStack = create<SheetStackState>(() => ({ requestedIds: [], presentedId: null }));

export const IsScreenFocusedContext = createContext(true);

export function useIsSheetPresented(): boolean {
  return useSheetStack((state) => state.presentedId !== null);
}

/**
 * Decides when a sheet's native modal is shown. It opens only after the previous one has been
 * dismissed, since iOS presents one modal at a time.
 */
export function useSheetPresentation(visible: boolean) {
  const id = useId();
  const isRequested = use(IsScreenFocusedContext) && visible;
  const isLastRequested = useSheetStack((state) => state.requestedIds.at(-1) === id);
  const presentedId = useSheetStack((state) => state.presentedId);
  const isShown = isRequested && isLastRequested && (presentedId ?? id) === id;

  useLayoutEffect(() => {
    if (!isRequested) return;
    useSheetStack.setState(({ requestedIds }) => ({ requestedIds: [...requestedIds, id] }));
    return () =>
      useSheetStack.setState(({ requestedIds }) => ({
        requestedIds: requestedIds.filter((requestedId) => requestedId !== id),
      }));
  }, [id, isRequested]);

  useLayoutEffect(() => {
    if (isShown && presentedId === null) useSheetStack.setState({ presentedId: id });
  }, [id, isShown, presentedId]);

  useLayoutEffect(() => () => releaseStack(id), [id]);

  return { isShown, reportDismissal: () => releaseStack(id) };
}

function releaseStack(sheetId: string): void {
  if (useSheetStack.getState().presentedId === sheetId) {
    useSheetStack.setState({ presentedId: null });
  }
}
