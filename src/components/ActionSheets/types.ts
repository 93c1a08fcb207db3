import type { Action, ActionKind, Home, Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import type { SheetProps } from '@/hooks/useSheetState';

export type ActionInput = Extract<CommandInput, { kind: ActionKind }>;

export interface ActionSheetProps extends SheetProps {
  home: Home;
  /** The room from whose screen the sheet was opened. */
  currentRoom?: Thermostat;
  /** The action to edit. Without it, the sheet starts a new one. */
  action?: Action;
  /** Called when the closing animation has ended. */
  onClosed: () => void;
}
