import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow/ListRow';
import type { Translate } from '@/localization/types';
import { useTranslation } from '@/localization/useTranslation';

import type { RoomPlan } from './useSetbackForm';
import { useSetbackFormatter } from './useSetbackFormatter';

interface RoomPlanRowProps {
  plan: RoomPlan;
  timeZone: string;
  onSelect: (thermostatId: string, isSelected: boolean) => void;
}

function describeUnchangedRoom({ thermostat, setback }: RoomPlan, t: Translate): string {
  const { online, powered, mode } = thermostat;
  if (!online) return t('detail.setback.unchanged', { state: t('thermostat.offline') });
  if (!powered) return t('detail.setback.unchanged', { state: t('common.off') });
  if (!setback && mode !== 'holiday') return t('detail.setback.notNeeded');
  return t('detail.setback.unchanged', { state: t(`thermostat.modes.${mode}`) });
}

export function RoomPlanRow({ plan, timeZone, onSelect }: RoomPlanRowProps): ReactElement {
  const t = useTranslation();
  const formatSetback = useSetbackFormatter(timeZone);
  const { thermostat, setback, isSelected } = plan;

  return (
    <ListRow
      role="checkbox"
      title={thermostat.name}
      subtitle={setback && isSelected ? formatSetback(setback) : describeUnchangedRoom(plan, t)}
      checked={isSelected}
      disabled={!setback}
      onPress={() => onSelect(thermostat.id, !isSelected)}
    />
  );
}
