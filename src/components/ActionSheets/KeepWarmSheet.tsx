import moment from 'moment-timezone';
import { useState, type ReactElement } from 'react';

import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { getServerTime } from '@/store/useSnapshotStore';

import { ActionFormSheet } from './ActionFormSheet';
import { SetpointField } from './SetpointField';
import type { ActionSheetProps } from './types';
import { getStoredInterval, useIntervalForm } from './useIntervalForm';

/** Plans a boost with dates, or edits any boost. */
export function KeepWarmSheet(props: ActionSheetProps): ReactElement {
  const { home, action } = props;
  const t = useTranslation();
  const defaultEnd = moment.tz(getServerTime(), home.timeZone).add(1, 'day').startOf('hour');
  const form = useIntervalForm(
    getStoredInterval(action) ?? { startAt: null, endAt: defaultEnd.toISOString() },
    home.timeZone,
    action,
  );
  const [setpointC, setSetpointC] = useState<number>();
  const reason = !action || action.reason === 'keepWarm' ? 'keepWarm' : undefined;

  return (
    <ActionFormSheet
      {...props}
      title={t(reason ? 'actions.keepWarm.title' : 'actions.names.boost')}
      subtitle={t(`actions.${reason ?? 'boost'}.message`)}
      submitLabel={t('actions.keepWarm.submit', { end: form.endText })}
      input={{
        kind: 'boost',
        payload: { actionId: action?.id, ...form.interval, setpointC, reason },
      }}
      error={form.error}
    >
      <SurfacePanel>
        {form.startRows}
        {form.endRow}
        <SetpointField
          {...props}
          valueC={setpointC}
          getDefault={(room) => room.boost?.keepWarmSetpointC}
          onChange={setSetpointC}
        />
      </SurfacePanel>
    </ActionFormSheet>
  );
}
