import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Band, DayProgram } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { getBandColor } from '@/styles/colors';
import { getBandDurationMinutes } from '@/utils/bandTimes';

import { styles } from './DaySummary.styles';

export function BandStrip({ bands }: { bands: Band[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {bands.map((band, index) => (
        <View
          key={band.start}
          style={[
            styles.segment,
            {
              flexGrow: getBandDurationMinutes(bands, index),
              backgroundColor: getBandColor(band.setpointC),
            },
          ]}
        />
      ))}
    </View>
  );
}

export function DaySummary({
  day,
  trailing,
}: {
  day: DayProgram;
  trailing?: ReactNode;
}): ReactElement {
  const { formatWeekday } = useFormatters();

  return (
    <View style={styles.summary}>
      <AppText style={styles.name}>{formatWeekday(day.weekday, 'long')}</AppText>
      <BandStrip bands={day.bands} />
      {trailing}
    </View>
  );
}
