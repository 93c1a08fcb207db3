import type { HistoryTotals } from '@/api/generated';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

// From here on the minutes are noise, and too long for a card.
const WHOLE_HOURS_FROM_MINUTES = 100 * 60;

/** Formatters that say "No data" for a missing measurement, which is not the same as zero. */
export function useMeasurementFormatters() {
  const t = useTranslation();
  const { formatDegrees, formatDuration } = useFormatters();

  function formatReading(valueC: number | null = null): string {
    return valueC === null ? t('history.noData') : formatDegrees(valueC);
  }

  function formatHeatingTime(seconds: number | null = null): string {
    if (seconds === null) return t('history.noData');
    // Heating that shows in the chart never reads as 0 min.
    const minutes = seconds === 0 ? 0 : Math.max(seconds / 60, 1);
    if (minutes < WHOLE_HOURS_FROM_MINUTES) return formatDuration(minutes);
    return formatDuration(Math.round(minutes / 60) * 60);
  }

  function formatRange({ minC = null, maxC = null }: Partial<HistoryTotals> = {}): string {
    if (minC === maxC) return formatReading(minC);
    return t('history.temperatureRange', { min: formatReading(minC), max: formatReading(maxC) });
  }

  return { formatReading, formatHeatingTime, formatRange };
}
