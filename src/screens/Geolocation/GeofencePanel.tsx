import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { AppText } from '@/components/AppText/AppText';
import { RangeSlider } from '@/components/RangeSlider/RangeSlider';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useTranslation } from '@/localization/useTranslation';
import { getServices } from '@/services/services';

import { GeofenceActions } from './GeofenceActions';
import { styles } from './GeolocationScreen.styles';
import type { GeofenceDraft } from './useGeofenceDraft';

const RADIUS_STEP_M = 50;

export function GeofencePanel({ home, draft }: { home: Home; draft: GeofenceDraft }) {
  const t = useTranslation();
  const format = useFormatters();
  const { HomeMap } = getServices();
  const isOwner = useIsOwner(home);
  const connectionBlock = useConnectionBlock();
  const { pin, radiusM } = draft;
  const isEditable = isOwner && !connectionBlock.disabled && !draft.isSaving;
  if (!isOwner && !pin) return null;

  return (
    <View style={styles.geofencePanel}>
      <HomeMap
        label={t('geolocation.area.mapLabel')}
        pin={pin}
        radiusM={radiusM}
        onMovePin={isEditable ? draft.movePin : undefined}
        style={styles.map}
      />
      <View style={styles.geofenceControls}>
        {pin && (
          <View>
            <View style={styles.radiusRow}>
              <AppText>{t('geolocation.area.radius')}</AppText>
              <AppText weight="medium">{format.formatDistance(radiusM)}</AppText>
            </View>
            {isOwner && (
              <RangeSlider
                label={t('geolocation.area.radius')}
                value={radiusM}
                valueText={format.formatDistance(radiusM)}
                min={LIMITS.minRadiusM}
                max={LIMITS.maxRadiusM}
                step={RADIUS_STEP_M}
                onChange={draft.setRadius}
                {...connectionBlock}
                disabled={!isEditable}
              />
            )}
          </View>
        )}
        {isOwner ? (
          <GeofenceActions draft={draft} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {t('geolocation.area.ownerOnly')}
          </AppText>
        )}
      </View>
    </View>
  );
}
