import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { startingWeeksQuery } from '@/api/startingWeeksQuery';
import type { WeekSelection } from '@/components/StartingWeekPicker/StartingWeekPicker';

/** Holds the selected week, which defaults to the server's first once that has loaded. */
export function useStartingWeek(): [WeekSelection | null, (week: WeekSelection) => void] {
  const [selectedWeek, selectWeek] = useState<WeekSelection | null>(null);
  const firstWeek = useQuery(startingWeeksQuery).data?.[0];
  if (selectedWeek || !firstWeek) return [selectedWeek, selectWeek];

  const { roomKind, scenarioCount, days } = firstWeek;
  return [{ sourceId: roomKind, program: { scenarioCount, days } }, selectWeek];
}
