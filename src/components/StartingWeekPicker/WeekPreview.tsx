import type { ReactElement } from 'react';

import type { Program } from '@/api/programSchema';
import { AppText } from '@/components/AppText/AppText';
import { DaySummary } from '@/components/DaySummary/DaySummary';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './StartingWeekPicker.styles';

/** Monday and Saturday. */
const PREVIEWED_WEEKDAYS = [0, 5];

export function WeekPreview({ program }: { program: Program }): ReactElement {
  const t = useTranslation();
  const { formatCompactDegrees } = useFormatters();
  const setpoints = program.days.flatMap(({ bands }) => bands.map((band) => band.setpointC));

  return (
    <SurfacePanel padded style={styles.preview}>
      {program.days
        .filter(({ weekday }) => PREVIEWED_WEEKDAYS.includes(weekday))
        .map((day) => (
          <DaySummary key={day.weekday} day={day} />
        ))}
      <AppText variant="caption" color="textMuted">
        {t('program.startingWeek.range', {
          min: formatCompactDegrees(Math.min(...setpoints)),
          max: formatCompactDegrees(Math.max(...setpoints)),
        })}
      </AppText>
    </SurfacePanel>
  );
}
