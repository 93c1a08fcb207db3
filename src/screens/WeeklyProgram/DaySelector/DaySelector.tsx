import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { WEEKDAY_GROUPS } from '../weekdayGroups';
import { styles } from './DaySelector.styles';

// The "short" names in Arabic and Hebrew are whole words, seven of which do not fit in a row.
const MAX_LABEL_LENGTH = 4;

interface DaySelectorProps {
  selectedWeekday: number;
  onSelect: (weekday: number) => void;
}

export function DaySelector({ selectedWeekday, onSelect }: DaySelectorProps): ReactElement {
  const t = useTranslation();
  const { formatWeekday } = useFormatters();
  const hasShortNames = WEEKDAY_GROUPS.allDays.every(
    (weekday) => formatWeekday(weekday, 'short').length <= MAX_LABEL_LENGTH,
  );

  return (
    <View role="radiogroup" aria-label={t('program.day')} style={styles.row}>
      {WEEKDAY_GROUPS.allDays.map((weekday) => {
        const isSelected = weekday === selectedWeekday;
        return (
          <PressableSurface
            key={weekday}
            role="radio"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            hitSlop={layoutSizes.gap.xs}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => onSelect(weekday)}
          >
            <AppText
              variant="secondary"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'textOnSelected' : 'text'}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(weekday, hasShortNames ? 'short' : 'narrow')}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}
