import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';

import { getCardContent } from './cardContent';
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
  if (!thermostat) return null;

  const content = getCardContent({ thermostat, t, format, now });
  const Body = isTile ? RoomTile : RoomCard;

  return (
    <PressableSurface
      aria-label={content.accessibilityLabel}
      onPress={() => router.navigate(`/thermostats/${thermostatId}`)}
      style={styles.card}
    >
      <Body thermostat={thermostat} content={content} />
    </PressableSurface>
  );
});
