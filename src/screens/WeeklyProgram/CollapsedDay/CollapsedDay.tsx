import { memo, type ReactElement } from 'react';

import type { DayProgram } from '@/api/generated';
import { DaySummary } from '@/components/DaySummary/DaySummary';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { isSameDay } from '../editing/programEditing';
import { styles } from './CollapsedDay.styles';

interface CollapsedDayProps {
  day: DayProgram;
  onExpand: (weekday: number) => void;
}

/** Compares days by value, since each live update delivers the whole program as new objects. */
function arePropsEqual(previous: CollapsedDayProps, next: CollapsedDayProps): boolean {
  return previous.onExpand === next.onExpand && isSameDay(previous.day, next.day);
}

export const CollapsedDay = memo(function CollapsedDay({
  day,
  onExpand,
}: CollapsedDayProps): ReactElement {
  const t = useTranslation();
  const { formatWeekday } = useFormatters();

  return (
    <PressableSurface
      aria-label={t('program.editDay', { day: formatWeekday(day.weekday, 'long') })}
      style={styles.collapsedDay}
      onPress={() => onExpand(day.weekday)}
    >
      <DaySummary day={day} />
    </PressableSurface>
  );
}, arePropsEqual);
