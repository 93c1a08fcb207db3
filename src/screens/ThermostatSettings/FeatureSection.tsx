import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { submitCommand, submitHomeCommand } from '@/commands/submitCommand';
import { listPendingCommands, usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { ListRow } from '@/components/ListRow/ListRow';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';

type Feature = 'preheat' | 'windowPause';

interface FeatureSectionProps extends DisabledProps {
  thermostat: Thermostat;
  feature: Feature;
}

function buildCommand(feature: Feature, isEnabled: boolean): CommandInput {
  return feature === 'preheat'
    ? { kind: feature, payload: { preheatEnabled: isEnabled } }
    : { kind: feature, payload: { windowPauseEnabled: isEnabled } };
}

/** The switch of a feature that runs on the device, and a row that copies it to the other rooms. */
export function FeatureSection({
  thermostat,
  feature,
  ...blockProps
}: FeatureSectionProps): ReactElement {
  const t = useTranslation();
  const field = `${feature}Enabled` as const;
  const isEnabled = thermostat[field];
  const differingRoomIds = useHomeThermostats(thermostat.homeId)
    .filter((room) => room.id !== thermostat.id && !room.needsUpdate && room[field] !== isEnabled)
    .map((room) => room.id);
  const isCopying = usePendingCommandStore((state) =>
    differingRoomIds.some((roomId) =>
      listPendingCommands(roomId, state).some(({ input }) => input.kind === feature),
    ),
  );
  const updateNotice = thermostat.needsUpdate ? t('room.settings.needsUpdate') : null;
  const disabledProps = updateNotice
    ? { disabled: true, disabledReason: updateNotice }
    : blockProps;

  function copyToAllRooms(): void {
    void submitHomeCommand(thermostat.homeId, differingRoomIds, buildCommand(feature, isEnabled));
  }

  return (
    <>
      <SectionTitle title={t(`room.settings.${feature}.title`)} />
      <SurfacePanel>
        <SwitchRow
          label={t(`room.settings.${feature}.label`)}
          subtitle={updateNotice ?? t(`room.settings.${feature}.help`)}
          value={isEnabled}
          onChange={(value) => void submitCommand(thermostat.id, buildCommand(feature, value))}
          {...disabledProps}
        />
        {differingRoomIds.length > 0 && !updateNotice && (
          <ListRow
            icon={House}
            showChevron={false}
            title={t(`room.settings.${isEnabled ? 'allOn' : 'allOff'}`)}
            value={isCopying ? t('commands.sending') : undefined}
            onPress={copyToAllRooms}
            {...(isCopying
              ? { disabled: true, disabledReason: t('commands.sending') }
              : disabledProps)}
          />
        )}
      </SurfacePanel>
    </>
  );
}
