import { View } from 'react-native';

import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import type { PeriodHistory } from '../historyQueries';
import { useMeasurementFormatters } from '../useMeasurementFormatters';
import { styles } from './PeriodTotals.styles';
import { TotalPanel } from './TotalPanel';

export function PeriodTotals({ period, history }: PeriodHistory) {
  const t = useTranslation();
  const { formatHeatingTime, formatRange, formatReading } = useMeasurementFormatters();
  const heatingNotes = useHeatingNotes({ period, history });
  const { totals } = history;

  return (
    <View style={styles.row}>
      <TotalPanel
        gradient={totals.heatingSeconds === null ? 'flat' : 'heating'}
        label={t('history.totals.heatingTime')}
        value={formatHeatingTime(totals.heatingSeconds)}
        {...heatingNotes}
      />
      <TotalPanel
        gradient={totals.averageC === null ? 'flat' : 'idle'}
        label={t('history.totals.average')}
        value={formatReading(totals.averageC)}
        detail={totals.minC === totals.maxC ? undefined : formatRange(totals)}
      />
    </View>
  );
}

function useHeatingNotes({ period, history }: PeriodHistory): {
  detail?: string;
  caption?: string;
} {
  const t = useTranslation();
  const { formatHeatingTime } = useMeasurementFormatters();
  const changeSeconds = history.heatingChangeSeconds;

  if (history.totals.heatingSeconds === null) {
    return { caption: t('history.totals.heatingNotReported') };
  }
  if (changeSeconds === null) return {};
  const isOver = Date.parse(history.endsAt) <= Date.parse(history.asOf);
  const caption = t(`history.totals.${isOver ? 'comparedWhole' : 'comparedSoFar'}.${period.unit}`);
  if (Math.abs(changeSeconds) < 60) return { detail: t('history.totals.unchanged'), caption };
  const duration = formatHeatingTime(Math.abs(changeSeconds));
  const detail = t(changeSeconds > 0 ? 'history.totals.more' : 'history.totals.less', { duration });
  return { detail, caption };
}

export function PeriodTotalsSkeleton() {
  const panel = (
    <View style={styles.column}>
      <SkeletonBlock height={124} radius={layoutSizes.radius.card} />
    </View>
  );
  return (
    <View style={styles.row}>
      {panel}
      {panel}
    </View>
  );
}
