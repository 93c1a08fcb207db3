import { useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import { submitCommand } from '@/commands/submitCommand';
import { listPendingCommands, usePendingCommandStore } from '@/store/usePendingCommandStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { fitProgramToRange, isSameProgram } from './editing/programEditing';

export type DraftStatus = 'saved' | 'unsaved' | 'saving' | 'confirmed' | 'failed';

interface Draft {
  program: Program;
  /** The saved program from which the edits started. */
  baseProgram: Program;
}

interface ProgramDraft {
  /** The draft, or the saved program while there is none. */
  program: Program;
  status: DraftStatus;
  hasChanges: boolean;
  /** Whether another program has been saved since the edits started. */
  hasConflict: boolean;
  editProgram: (program: Program) => void;
  discardDraft: () => void;
  saveDraft: () => Promise<void>;
}

function getStatus(hasChanges: boolean, isSaving: boolean, wasSubmitted: boolean): DraftStatus {
  if (isSaving) return 'saving';
  if (hasChanges) return wasSubmitted ? 'failed' : 'unsaved';
  return wasSubmitted ? 'confirmed' : 'saved';
}

/** Keeps edits until the thermostat's saved program equals them, whatever else happens. */
export function useProgramDraft(thermostat: Thermostat): ProgramDraft {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [submittedProgram, setSubmittedProgram] = useState<Program | null>(null);
  const isSaving = usePendingCommandStore((state) =>
    listPendingCommands(thermostat.id, state).some(({ input }) => input.kind === 'program'),
  );
  const savedProgram = fitProgramToRange(thermostat, thermostat.setpointRange);
  const program = draft?.program ?? savedProgram;
  const hasChanges = draft !== null;

  // A pending save is about to replace the saved program, so until then an equal draft still counts.
  if (hasChanges && !isSaving && isSameProgram(program, savedProgram)) setDraft(null);

  function wasSubmitted(candidate: Program): boolean {
    return submittedProgram !== null && isSameProgram(candidate, submittedProgram);
  }

  async function saveDraft(): Promise<void> {
    setSubmittedProgram(program);
    const { status } = await submitCommand(thermostat.id, { kind: 'program', payload: program });
    if (status === 'acked') playSuccessHaptic();
  }

  return {
    program,
    status: getStatus(hasChanges, isSaving, wasSubmitted(program)),
    hasChanges,
    hasConflict:
      hasChanges && !isSameProgram(draft.baseProgram, savedProgram) && !wasSubmitted(savedProgram),
    editProgram: (editedProgram) =>
      setDraft({ program: editedProgram, baseProgram: draft?.baseProgram ?? savedProgram }),
    discardDraft: () => setDraft(null),
    saveDraft,
  };
}
