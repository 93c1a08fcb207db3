import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

import type { GeofenceValues } from './geofenceSchema';
import { styles } from './GeolocationScreen.styles';
import type { GeofenceDraft } from './useGeofenceDraft';

export function GeofenceSaveBar({
  draft,
  values,
}: {
  draft: GeofenceDraft;
  values: GeofenceValues;
}) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();

  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {t('geolocation.area.saveHint')}
      </AppText>
      <View style={styles.buttonRow}>
        <View style={styles.button}>
          <ActionButton
            compact
            label={t('geolocation.area.save')}
            loading={draft.isSaving}
            onPress={() => draft.saveValues(values)}
            {...connectionBlock}
          />
        </View>
        <ActionButton
          compact
          variant="text"
          label={t('common.cancel')}
          disabled={draft.isSaving}
          onPress={draft.discardChanges}
        />
      </View>
    </>
  );
}
