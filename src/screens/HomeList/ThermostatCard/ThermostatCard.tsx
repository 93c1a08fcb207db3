import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';
import { isWindowPaused } from '@/utils/deviceStates';

import { getCardContent } from './cardContent';
import { HeatNowButton } from './HeatNowButton';
import { RoomCard } from './RoomCard';
import { RoomTile } from './RoomTile';
import { styles } from './ThermostatCard.styles';

interface ThermostatCardProps {
  thermostatId: string;
  timeZone: string;
  isTile: boolean;
}

export const ThermostatCard = memo(function ThermostatCard({
  thermostatId,
  timeZone,
  isTile,
}: ThermostatCardProps): ReactElement | null {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();
  const thermostat = useThermostat(thermostatId);
  const [buttonHeight, setButtonHeight] = useState<number>(layoutSizes.touchTarget);
  if (!thermostat) return null;

  const content = getCardContent({ thermostat, t, format, now });
  const Body = isTile ? RoomTile : RoomCard;
  const isPaused = isWindowPaused(thermostat);

  // A screen reader cannot reach a button inside another, so Heat now lies over the card.
  return (
    <View style={styles.card}>
      <PressableSurface
        aria-label={content.accessibilityLabel}
        onPress={() => router.navigate(`/thermostats/${thermostatId}`)}
        style={styles.card}
      >
        <Body thermostat={thermostat} content={content}>
          {isPaused && <View style={{ height: buttonHeight }} />}
        </Body>
      </PressableSurface>
      {isPaused && (
        <View
          style={isTile ? styles.tileAction : styles.cardAction}
          onLayout={({ nativeEvent }) => setButtonHeight(nativeEvent.layout.height)}
        >
          <HeatNowButton thermostat={thermostat} />
        </View>
      )}
    </View>
  );
});
