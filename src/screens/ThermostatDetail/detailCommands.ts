import type { CommandInput } from '@/commands/commandInput';

/** Ends a manual mode, an extension, a running setback or boost, and geo-away. */
export const AUTO_MODE_COMMAND: CommandInput = { kind: 'mode', payload: { mode: 'auto' } };
