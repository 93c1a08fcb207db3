import type { ReactElement } from 'react';

import type { Battery } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

export function BatteryRow({ battery }: { battery: Battery }): ReactElement {
  const t = useTranslation();
  const { formatPercent } = useFormatters();
  const { levelPercent, isLow, deviceName } = battery;
  const condition = t(`room.health.labels.${isLow ? 'lowBattery' : 'batteryGood'}`);

  return (
    <ListRow
      title={t('room.health.labels.battery')}
      subtitle={deviceName ?? undefined}
      value={levelPercent === null ? condition : formatPercent(levelPercent)}
    />
  );
}
