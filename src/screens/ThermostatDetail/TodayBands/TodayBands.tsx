import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { useTranslation } from '@/localization/useTranslation';

import { BandCapsule } from './BandCapsule';
import { styles } from './TodayBands.styles';

// The narrowest phone shows this many capsules, which is half of the longest day.
const MIN_VISIBLE_BAND_COUNT = 3;

export function TodayBands({ thermostat, home }: LoadedThermostat): ReactElement | null {
  const t = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const scrollRef = useRef<ScrollView>(null);
  const bands = thermostat.displayedBands;
  const isFollowingProgram =
    (thermostat.powered && thermostat.mode === 'auto') ||
    bands.some(({ phase }) => phase === 'current');

  function revealCurrentBand(contentWidth: number): void {
    if (thermostat.currentBand.index >= MIN_VISIBLE_BAND_COUNT) {
      // `scrollToEnd` goes to the right edge, which is the start of a right-to-left strip.
      scrollRef.current?.scrollTo({
        x: isRightToLeft ? -contentWidth : contentWidth,
        animated: false,
      });
    }
  }

  // A 1.0.0 server sends none.
  if (bands.length === 0) return null;

  return (
    <>
      <View style={styles.header}>
        <SectionTitle large title={t('common.today')} />
        {!isFollowingProgram && (
          <AppText variant="secondary" color="textMuted">
            {t('detail.status.programPaused')}
          </AppText>
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="list"
        aria-label={t('detail.today.bands')}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        onContentSizeChange={revealCurrentBand}
      >
        {bands.map((band, index) => (
          <BandCapsule key={index} band={band} timeZone={home.timeZone} />
        ))}
      </ScrollView>
    </>
  );
}
