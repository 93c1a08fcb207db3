import moment from 'moment';
import type { ReactElement } from 'react';

import type { Band } from '@/api/generated';
import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { ListRow } from '@/components/ListRow/ListRow';
import { useTranslation } from '@/localization/useTranslation';
import { getBoundaryMinute, MINUTES_PER_HOUR } from '@/utils/bandTimes';

import { getBoundaryLimits, isBoundaryMovable, moveBoundary } from '../editing/bandEditing';

// A band's start has no date. The picker needs one, and every day in UTC has all 24 hours.
const PICKER_DAY = '2001-01-01';

interface BoundaryTimeRowProps {
  label: string;
  bands: Band[];
  boundaryIndex: number;
  onChange: (bands: Band[]) => void;
}

function convertMinuteToDate(minuteOfDay: number): Date {
  return moment.utc(PICKER_DAY).add(minuteOfDay, 'minutes').toDate();
}

function convertDateToMinute(date: Date): number {
  return date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes();
}

export function BoundaryTimeRow({
  label,
  bands,
  boundaryIndex,
  onChange,
}: BoundaryTimeRowProps): ReactElement {
  const t = useTranslation();
  if (!isBoundaryMovable(bands, boundaryIndex)) {
    return <ListRow title={label} value={t('program.band.alwaysMidnight')} />;
  }
  const { earliestMinute, latestMinute } = getBoundaryLimits(bands, boundaryIndex);

  return (
    <DateTimeRow
      label={label}
      mode="time"
      timeZone="UTC"
      value={convertMinuteToDate(getBoundaryMinute(bands, boundaryIndex))}
      minimumDate={convertMinuteToDate(earliestMinute)}
      maximumDate={convertMinuteToDate(latestMinute)}
      onChange={(date) => onChange(moveBoundary(bands, boundaryIndex, convertDateToMinute(date)))}
    />
  );
}
