import type { Program } from '@/api/programSchema';

import { usePendingCommandStore } from './usePendingCommandStore';

export interface ProgramChange {
  program: Program;
  /** The saved program from which the edits started. */
  baseProgram: Program;
}

export function findUnconfirmedProgram(thermostatId: string): ProgramChange | undefined {
  return usePendingCommandStore.getState().unconfirmedPrograms[thermostatId];
}

/** Keeps `change` across a restart, until its command is acked or the user discards it. */
export function storeUnconfirmedProgram(thermostatId: string, change: ProgramChange): void {
  usePendingCommandStore.setState(({ unconfirmedPrograms }) => ({
    unconfirmedPrograms: { ...unconfirmedPrograms, [thermostatId]: change },
  }));
}

export function removeUnconfirmedProgram(thermostatId: string): void {
  const { [thermostatId]: removed, ...unconfirmedPrograms } =
    usePendingCommandStore.getState().unconfirmedPrograms;
  if (removed) usePendingCommandStore.setState({ unconfirmedPrograms });
}
