import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import type { OpenActionSheet } from '@/components/ActionSheets/useActionSheets';
import { AppText } from '@/components/AppText/AppText';
import { PillButton } from '@/components/PillButton/PillButton';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useTranslation } from '@/localization/useTranslation';
import { ACTION_ICONS } from '@/utils/actionAppearance';

import { styles } from './ThermostatDetailScreen.styles';
import { useCommandControls } from './useHeatingControls';

const ACTION_NAMES = ['boost', 'leavingEarly', 'homeLate'] as const;
const HOLIDAY_ACTION_NAMES = ['boost', 'holidayPause'] as const;

type ButtonName = (typeof ACTION_NAMES | typeof HOLIDAY_ACTION_NAMES)[number];

interface ActionButtonsProps {
  thermostat: Thermostat;
  openSheet: OpenActionSheet;
}

/** Offers only the overrides that the room's state allows. */
export function ActionButtons({ thermostat, openSheet }: ActionButtonsProps): ReactElement | null {
  const t = useTranslation();
  const controls = useCommandControls(thermostat);
  const showsIcons = !useIsNarrowWindow();
  const { powered, mode, needsUpdate } = thermostat;
  if (!powered) return null;

  function getDisabledProps(name: ButtonName): DisabledProps {
    const requiresUpdate = needsUpdate && (name === 'boost' || name === 'holidayPause');
    return requiresUpdate ? { disabled: true, disabledReason: t('detail.needsUpdate') } : controls;
  }

  return (
    <>
      <View style={styles.pillRow}>
        {(mode === 'holiday' ? HOLIDAY_ACTION_NAMES : ACTION_NAMES).map((name) => (
          <PillButton
            key={name}
            {...getDisabledProps(name)}
            grow
            icon={showsIcons ? ACTION_ICONS[name] : undefined}
            label={t(
              name === 'holidayPause' ? 'actions.holidayPause.title' : `actions.names.${name}`,
            )}
            onPress={() => openSheet(name)}
          />
        ))}
      </View>
      {needsUpdate && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('detail.needsUpdate')}
        </AppText>
      )}
    </>
  );
}
