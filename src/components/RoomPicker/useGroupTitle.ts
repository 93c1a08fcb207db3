import type { Thermostat } from '@/api/generated';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_NAMED_ROOM_COUNT } from '@/localization/formatters/quantityFormatters';
import { useTranslation } from '@/localization/useTranslation';

/** Returns a function that formats the title of a row that stands for several rooms. */
export function useGroupTitle(): (group: Thermostat[]) => string {
  const t = useTranslation();
  const { formatRoomNames } = useFormatters();
  return (group) =>
    group.length > MAX_NAMED_ROOM_COUNT
      ? formatRoomNames(group)
      : group.map(({ name }) => name).join(t('common.list.separator'));
}
