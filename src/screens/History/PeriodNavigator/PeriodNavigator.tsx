import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment-timezone';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { IconButton } from '@/components/IconButton/IconButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { DATE_TIME_ZONE } from '../historyPeriod';
import type { PeriodSelection } from '../useHistoryPeriod';
import { styles } from './PeriodNavigator.styles';

const titleFormats = {
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const;

interface PeriodNavigatorProps {
  selection: PeriodSelection;
  /** The first date that can have a history, once a response has named it. */
  firstDate?: string;
}

export function PeriodNavigator({ selection, firstDate }: PeriodNavigatorProps) {
  const { period, isCurrent, stepPeriod } = selection;
  const t = useTranslation();
  const title = usePeriodTitle(selection);
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        directional
        icon={ChevronLeft}
        label={t(`history.previous.${period.unit}`)}
        disabled={firstDate !== undefined && period.startDate <= firstDate}
        disabledReason={t('history.noEarlierPeriod')}
        onPress={() => stepPeriod(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="bodyLarge"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        variant="plain"
        directional
        icon={ChevronRight}
        label={t(`history.next.${period.unit}`)}
        disabled={isCurrent}
        disabledReason={t('history.noLaterPeriod')}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}

function usePeriodTitle({ period, today }: PeriodSelection): string {
  const t = useTranslation();
  const { formatDate } = useFormatters(DATE_TIME_ZONE);
  const options = titleFormats[period.unit];
  const isThisYear = moment.utc(period.endDate).year() === moment.utc(today).year();
  const end = formatDate(period.endDate, isThisYear ? options : { ...options, year: 'numeric' });
  if (period.unit !== 'week') return end;
  return t('history.dateRange', { start: formatDate(period.startDate, options), end });
}
