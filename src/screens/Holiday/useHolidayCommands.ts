import { useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { getOutcomeMessage, type CommandOutcome } from '@/commands/commandOutcome';
import { submitCommand } from '@/commands/submitCommand';
import { getFormatters } from '@/hooks/useFormatters';
import { translate } from '@/localization/translate';
import { showToast } from '@/store/useToastStore';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

export type HolidayCommand = Extract<CommandInput, { kind: 'holiday' | 'cancelHoliday' }>;

export interface HolidayBatch {
  command: HolidayCommand;
  thermostats: Thermostat[];
  /** By thermostat id. A thermostat whose command is pending has no entry. */
  outcomes: Record<string, CommandOutcome | undefined>;
}

export function listUnconfirmedThermostats({ thermostats, outcomes }: HolidayBatch): Thermostat[] {
  return thermostats.filter(({ id }) => outcomes[id]?.status !== 'acked');
}

export function isBatchPending({ thermostats, outcomes }: HolidayBatch): boolean {
  return thermostats.some(({ id }) => outcomes[id] === undefined);
}

function describeFailure(batch: HolidayBatch): string {
  const names = getFormatters().formatList(
    listUnconfirmedThermostats(batch).map(({ name }) => name),
  );
  const [outcome, ...otherOutcomes] = Object.values(batch.outcomes);
  return outcome && otherOutcomes.length === 0
    ? getOutcomeMessage(outcome, names)
    : translate(`holiday.results.${batch.command.kind}.failed`, { names });
}

/** A toast, because the user may have left the screen before the last result. */
function reportBatch(batch: HolidayBatch): void {
  if (Object.values(batch.outcomes).some((outcome) => outcome?.status === 'cancelled')) return;
  if (listUnconfirmedThermostats(batch).length > 0) {
    playErrorHaptic();
    showToast({ tone: 'error', message: describeFailure(batch) });
    return;
  }
  playSuccessHaptic();
  showToast({
    tone: 'success',
    message: translate(`holiday.results.${batch.command.kind}.succeeded`),
  });
}

/** Sends one command to several thermostats, and tracks the result of each. */
export function useHolidayCommands(onAcknowledged: (thermostatId: string) => void) {
  const [batch, setBatch] = useState<HolidayBatch | null>(null);

  /** Skips the thermostats that have already acknowledged, so it also serves as the retry. */
  async function sendBatch(requestedBatch: HolidayBatch): Promise<void> {
    let latestBatch = requestedBatch;
    function setOutcome(thermostatId: string, outcome: CommandOutcome | undefined) {
      const outcomes = { ...latestBatch.outcomes, [thermostatId]: outcome };
      latestBatch = { ...latestBatch, outcomes };
      setBatch(latestBatch);
      if (outcome?.status === 'acked') onAcknowledged(thermostatId);
    }

    await Promise.all(
      listUnconfirmedThermostats(requestedBatch).map(async ({ id }) => {
        setOutcome(id, undefined);
        setOutcome(id, await submitCommand(id, requestedBatch.command, { silent: true }));
      }),
    );
    reportBatch(latestBatch);
  }

  const pendingKind = batch && isBatchPending(batch) ? batch.command.kind : null;
  return { batch, pendingKind, sendBatch };
}
