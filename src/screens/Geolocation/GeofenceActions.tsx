import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

import { CoordinatesForm } from './CoordinatesForm';
import type { GeofenceValues } from './geofenceSchema';
import { styles } from './GeolocationScreen.styles';
import type { GeofenceDraft } from './useGeofenceDraft';

/** The owner's controls. None depends on the map, whose tiles can fail without an event. */
export function GeofenceActions({ draft }: { draft: GeofenceDraft }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { pin, radiusM } = draft;

  function submitCoordinates(values: GeofenceValues): void {
    setIsSheetVisible(false);
    draft.saveValues(values);
  }

  return (
    <>
      <View style={styles.buttonRow}>
        <View style={styles.button}>
          <ActionButton
            compact
            variant={pin ? 'outline' : 'primary'}
            icon={LocateFixed}
            label={t('geolocation.area.useMyPosition')}
            loading={draft.isLocating}
            onPress={draft.movePinToPhone}
            {...connectionBlock}
          />
        </View>
        <View style={styles.button}>
          <ActionButton
            compact
            variant="outline"
            label={t('geolocation.area.coordinates')}
            onPress={() => setIsSheetVisible(true)}
            {...connectionBlock}
          />
        </View>
      </View>
      <BottomSheet
        visible={isSheetVisible}
        title={t('geolocation.coordinates.title')}
        subtitle={t('geolocation.coordinates.subtitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <CoordinatesForm pin={pin} radiusM={radiusM} onSubmit={submitCoordinates} />
      </BottomSheet>
    </>
  );
}
