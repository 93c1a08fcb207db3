import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Band } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import {
  type DisabledProps,
  PressableSurface,
} from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getBandColor } from '@/styles/colors';

import { styles } from './DayEditor.styles';

interface BandRowProps extends DisabledProps {
  band: Band;
  bandIndex: number;
  bandEnd: string;
  onPress: () => void;
}

export function BandRow({
  band,
  bandIndex,
  bandEnd,
  ...pressableProps
}: BandRowProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const start = format.formatTimeOfDay(band.start);
  const end = format.formatTimeOfDay(bandEnd);
  const temperature = format.formatDegrees(band.setpointC);
  const number = format.formatNumber(bandIndex + 1);

  return (
    <PressableSurface
      {...pressableProps}
      aria-label={t('program.band.label', { number, temperature, start, end })}
      style={styles.bandRow}
    >
      <View style={[styles.swatch, { backgroundColor: getBandColor(band.setpointC) }]} />
      <AppText weight="medium" style={styles.bandTimes}>
        {start}
        <AppText color="textMuted"> – {end}</AppText>
      </AppText>
      <AppText weight="medium">{temperature}</AppText>
      <AppIcon icon={ChevronRight} color="textMuted" directional />
    </PressableSurface>
  );
}
