import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ExtendPayload, Thermostat } from '@/api/generated';
import { zExtendPayload } from '@/api/generated/zod.gen';
import { LIMITS } from '@/api/limits';
import type { CommandInput } from '@/commands/commandInput';
import { submitCommand } from '@/commands/submitCommand';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { PillButton } from '@/components/PillButton/PillButton';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { type Formatters, useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import type { SheetProps } from '@/hooks/useSheetState';
import type { Translate } from '@/localization/types';
import { useTranslation } from '@/localization/useTranslation';

import { addMinutes } from '../addMinutes';
import { AUTO_MODE_COMMAND } from '../detailCommands';
import { styles as screenStyles } from '../ThermostatDetailScreen.styles';
import { useHeatingControls } from '../useHeatingControls';
import { styles } from './ExtendSheet.styles';

const OPTIONS_MINUTES = zExtendPayload.shape.minutes.options.map(({ value }) => value);

function describeLimit(thermostat: Thermostat, t: Translate, format: Formatters): string {
  const { storedMode, extendUntil, extensionMinutesLeft, currentBand } = thermostat;
  const used = format.formatDuration(LIMITS.maxExtensionMinutes - extensionMinutesLeft);
  const remaining = format.formatDuration(extensionMinutesLeft);
  if (storedMode !== 'auto') return t('errors.codes.auto_mode_required');
  if (extensionMinutesLeft === 0) return t('detail.extend.exhausted', { used });
  if (extendUntil) return t('detail.extend.partlyUsed', { used, remaining });
  return t('detail.extend.available', {
    time: format.formatClockTime(currentBand.endsAt),
    remaining,
  });
}

export function ExtendSheet({
  thermostat,
  home,
  ...sheetProps
}: LoadedThermostat & SheetProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const controls = useHeatingControls(thermostat);
  const availableMinutes = thermostat.storedMode === 'auto' ? thermostat.extensionMinutesLeft : 0;
  const [minutes, setMinutes] = useState<ExtendPayload['minutes']>(availableMinutes < 60 ? 30 : 60);
  const canExtend = minutes <= availableMinutes;
  const limitText = describeLimit(thermostat, t, format);

  function submitAndClose(input: CommandInput): void {
    sheetProps.onClose();
    void submitCommand(thermostat.id, input);
  }

  const submitLabel = t('detail.keepUntil', {
    temperature: format.formatDegrees(thermostat.currentBand.setpointC),
    time: format.formatNearbyTime(addMinutes(thermostat.currentBand.endsAt, minutes), now),
  });
  const footer = (
    <>
      {canExtend ? (
        <ActionButton
          {...controls}
          label={submitLabel}
          onPress={() => submitAndClose({ kind: 'extend', payload: { minutes } })}
        />
      ) : (
        <ActionButton variant="outline" label={t('common.done')} onPress={sheetProps.onClose} />
      )}
      {thermostat.extendUntil && (
        <ActionButton
          {...controls}
          variant="text"
          label={t('detail.extend.remove')}
          onPress={() => submitAndClose(AUTO_MODE_COMMAND)}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('detail.extend.title')}
      subtitle={controls.disabledReason ?? limitText}
      footer={footer}
    >
      <View role="radiogroup" aria-label={t('detail.extend.options')} style={screenStyles.pillRow}>
        {OPTIONS_MINUTES.map((optionMinutes) => (
          <View key={optionMinutes} style={styles.option}>
            <PillButton
              role="radio"
              grow
              label={t('detail.extend.option', { duration: format.formatDuration(optionMinutes) })}
              selected={canExtend && optionMinutes === minutes}
              disabled={optionMinutes > availableMinutes}
              disabledReason={limitText}
              onPress={() => setMinutes(optionMinutes)}
            />
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
