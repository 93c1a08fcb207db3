import { useState, type ReactElement } from 'react';

import type { ManualReason } from '@/api/generated';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

import { ActionFormSheet } from './ActionFormSheet';
import { listLaterTimes, listReturnTimes } from './endPresets';
import { PresetPills } from './PresetPills';
import { SetpointField } from './SetpointField';
import type { ActionSheetProps } from './types';
import { getStoredInterval, useIntervalForm } from './useIntervalForm';

const OTHER_TIME = 'other';

/** Out, or with a `reason` Leaving early or Home late. */
export function SetbackSheet({
  reason,
  ...props
}: ActionSheetProps & { reason?: ManualReason }): ReactElement {
  const { home, currentRoom, action } = props;
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const proposal = reason && currentRoom?.[reason];
  const [initialInterval] = useState(
    getStoredInterval(action) ??
      (proposal && { startAt: proposal.manualFrom, endAt: proposal.manualUntil }),
  );
  const listPresets = (start: string | number): string[] =>
    reason && initialInterval
      ? listLaterTimes(initialInterval.endAt)
      : listReturnTimes(start, home.timeZone);
  const form = useIntervalForm(
    initialInterval ?? { startAt: null, endAt: listPresets(now)[0] ?? '' },
    home.timeZone,
    action,
  );
  const presets = listPresets(form.interval.startAt ?? now);
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const [setpointC, setSetpointC] = useState<number>();
  const selectedPreset = isOtherChosen
    ? undefined
    : presets.find((preset) => Date.parse(preset) === Date.parse(form.interval.endAt));

  function selectPreset(preset: string): void {
    setIsOtherChosen(preset === OTHER_TIME);
    if (preset !== OTHER_TIME) form.setEnd(preset);
  }

  return (
    <ActionFormSheet
      {...props}
      title={t(reason ? `actions.names.${reason}` : 'actions.setback.outTitle')}
      subtitle={t('actions.setback.message')}
      submitLabel={t('actions.setback.submit', { end: form.endText })}
      input={{
        kind: 'setback',
        payload: { actionId: action?.id, ...form.interval, setpointC, reason },
      }}
      error={form.error}
    >
      <PresetPills
        label={t('actions.fields.until')}
        presets={[
          ...presets.map((value) => ({ value, label: format.formatNearbyTime(value, now) })),
          { value: OTHER_TIME, label: t('actions.fields.other') },
        ]}
        value={selectedPreset ?? OTHER_TIME}
        onChange={selectPreset}
      />
      <SurfacePanel>
        {form.startRows}
        {!selectedPreset && form.endRow}
        <SetpointField
          {...props}
          valueC={setpointC}
          getDefault={(room) => room[reason ?? 'leavingEarly']?.setpointC}
          onChange={setSetpointC}
        />
      </SurfacePanel>
    </ActionFormSheet>
  );
}
