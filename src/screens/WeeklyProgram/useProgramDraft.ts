import { useEffect, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import type { CommandOutcome } from '@/commands/commandOutcome';
import { submitCommand, submitHomeCommand } from '@/commands/submitCommand';
import {
  findUnconfirmedProgram,
  removeUnconfirmedProgram,
  storeUnconfirmedProgram,
  type ProgramChange,
} from '@/commands/unconfirmedPrograms';
import { listPendingCommands, usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { fitProgramToRange, isSameProgram } from './editing/programEditing';

export type DraftStatus = 'saved' | 'unsaved' | 'saving' | 'confirmed' | 'failed' | 'unconfirmed';

interface ProgramDraft {
  /** The draft, or the saved program while there is none. */
  program: Program;
  status: DraftStatus;
  /** False while the draft is being saved, since discarding it would not stop that save. */
  hasUnsentChanges: boolean;
  /** Whether another program has been saved since the edits started. */
  hasConflict: boolean;
  editProgram: (program: Program) => void;
  discardDraft: () => void;
  saveDraft: () => Promise<void>;
  /** Sends `program` to other rooms, in one request that also saves a draft. */
  copyToRooms: (roomIds: string[]) => Promise<Record<string, CommandOutcome>>;
}

function getStatus(
  hasChanges: boolean,
  isSaving: boolean,
  wasSubmitted: boolean,
  configConfirmed: boolean,
): DraftStatus {
  if (isSaving) return 'saving';
  if (hasChanges) return wasSubmitted ? 'failed' : 'unsaved';
  if (!configConfirmed) return 'unconfirmed';
  return wasSubmitted ? 'confirmed' : 'saved';
}

/** Keeps edits until the thermostat's saved program equals them. Once submitted, they outlive the screen. */
export function useProgramDraft(thermostat: Thermostat): ProgramDraft {
  const [draft, setDraft] = useState<ProgramChange | null>(
    () => findUnconfirmedProgram(thermostat.id) ?? null,
  );
  const [submittedProgram, setSubmittedProgram] = useState(draft?.program ?? null);
  const isSaving = usePendingCommandStore((state) =>
    listPendingCommands(thermostat.id, state).some(({ input }) => input.kind === 'program'),
  );
  const savedProgram = fitProgramToRange(thermostat, thermostat.setpointRange);
  const program = draft?.program ?? savedProgram;
  const hasChanges = draft !== null;

  // A pending save is about to replace the saved program, so until then an equal draft still counts.
  if (hasChanges && !isSaving && isSameProgram(program, savedProgram)) setDraft(null);

  useEffect(() => {
    if (!hasChanges) removeUnconfirmedProgram(thermostat.id);
  }, [hasChanges, thermostat.id]);

  function discardDraft(): void {
    setDraft(null);
    // The screen can be unmounted before the effect runs.
    removeUnconfirmedProgram(thermostat.id);
  }

  function wasSubmitted(candidate: Program): boolean {
    return submittedProgram !== null && isSameProgram(candidate, submittedProgram);
  }

  const hasConflict =
    hasChanges && !isSameProgram(draft.baseProgram, savedProgram) && !wasSubmitted(savedProgram);

  function markDraftSubmitted(): void {
    // An earlier save from this draft must not count as a conflict once submittedProgram changes.
    if (!hasConflict) setDraft({ program, baseProgram: savedProgram });
    setSubmittedProgram(program);
    storeUnconfirmedProgram(thermostat.id, { program, baseProgram: savedProgram });
  }

  async function saveDraft(): Promise<void> {
    markDraftSubmitted();
    const { status } = await submitCommand(thermostat.id, { kind: 'program', payload: program });
    if (status === 'acked') playSuccessHaptic();
  }

  function copyToRooms(roomIds: string[]): Promise<Record<string, CommandOutcome>> {
    if (hasChanges) markDraftSubmitted();
    const thermostatIds = hasChanges ? [thermostat.id, ...roomIds] : roomIds;
    return submitHomeCommand(thermostat.homeId, thermostatIds, {
      kind: 'program',
      payload: program,
    });
  }

  return {
    program,
    status: getStatus(hasChanges, isSaving, wasSubmitted(program), thermostat.configConfirmed),
    hasUnsentChanges: hasChanges && !(isSaving && wasSubmitted(program)),
    hasConflict,
    editProgram: (editedProgram) =>
      setDraft({ program: editedProgram, baseProgram: draft?.baseProgram ?? savedProgram }),
    discardDraft,
    saveDraft,
    copyToRooms,
  };
}
