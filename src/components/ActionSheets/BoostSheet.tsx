import { useState, type ReactElement } from 'react';

import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';

import { ActionFormSheet } from './ActionFormSheet';
import { PresetPills } from './PresetPills';
import { SetpointField } from './SetpointField';
import type { ActionSheetProps } from './types';

const DURATIONS_MINUTES = [30, 60, 120, 180] as const;

/** Starts a boost now. `KeepWarmSheet` edits one, since that needs its stored end. */
export function BoostSheet(props: ActionSheetProps): ReactElement {
  const t = useTranslation();
  const { formatDuration } = useFormatters();
  const [firstRoom] = useHomeThermostats(props.home.id);
  const [minutes, setMinutes] = useState(
    (props.currentRoom ?? firstRoom)?.boost?.minutes ?? DURATIONS_MINUTES[0],
  );
  const [setpointC, setSetpointC] = useState<number>();

  return (
    <ActionFormSheet
      {...props}
      title={t('actions.names.boost')}
      subtitle={t('actions.boost.message')}
      submitLabel={t('actions.boost.submit', { duration: formatDuration(minutes) })}
      input={{ kind: 'boost', payload: { minutes, setpointC } }}
    >
      <PresetPills
        label={t('actions.fields.duration')}
        presets={DURATIONS_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        value={minutes}
        onChange={setMinutes}
      />
      <SurfacePanel>
        <SetpointField
          {...props}
          valueC={setpointC}
          getDefault={(room) => room.boost?.setpointC}
          onChange={setSetpointC}
        />
      </SurfacePanel>
    </ActionFormSheet>
  );
}
