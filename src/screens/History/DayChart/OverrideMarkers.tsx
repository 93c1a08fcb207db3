import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';

import { getActivityIcon } from '../ActivityList/activityIcons';
import { usePlotWidth } from '../chartLayout';
import { useActivityQuery, type PeriodHistory } from '../historyQueries';
import { MARKER_ICON_SIZE, styles } from './DayChart.styles';
import { listOverrideStarts } from './overrideStarts';

/** Marks the start of each override with the icon of its entry in the activity list. */
export function OverrideMarkers({
  thermostatId,
  period,
  history,
}: PeriodHistory & { thermostatId: string }): ReactElement | null {
  const plotWidth = usePlotWidth();
  const { data } = useActivityQuery(thermostatId, period);
  const startMs = Date.parse(history.startsAt);
  const widthPerMs = plotWidth / (Date.parse(history.endsAt) - startMs);
  const starts = listOverrideStarts(data?.pages.flatMap(({ entries }) => entries) ?? []);
  if (starts.length === 0) return null;

  return (
    <View style={styles.markers}>
      {starts.map((entry) => (
        <View
          key={entry.id}
          style={[styles.marker, { left: (Date.parse(entry.occurredAt) - startMs) * widthPerMs }]}
        >
          <AppIcon icon={getActivityIcon(entry)} size={MARKER_ICON_SIZE} />
        </View>
      ))}
    </View>
  );
}
