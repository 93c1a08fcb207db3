import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Bridge, RoomDevicesRequest } from '@/api/generated';
import { DeviceRow } from '@/components/DeviceRow/DeviceRow';
import { FieldError } from '@/components/FieldError/FieldError';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { listUnassignedDevices } from '@/utils/bridgeDevices';

import { listChoices, toggleId } from './roomDevices';

export interface DeviceFieldProps {
  bridge: Bridge;
  /** The devices that the room has before the edit. */
  savedDevices: RoomDevicesRequest;
}

export function ValveField({ bridge, savedDevices }: DeviceFieldProps): ReactElement {
  const t = useTranslation();
  const { field, fieldState } = useController<RoomDevicesRequest, 'valveIds'>({ name: 'valveIds' });
  // A selected valve that another room takes meanwhile stays listed, so that it can be deselected.
  const requiredIds = [...savedDevices.valveIds, ...field.value];
  const valves = listChoices(bridge, 'valve', listUnassignedDevices(bridge), requiredIds);

  return (
    <>
      <SectionTitle title={t('rooms.radiators')} />
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      {valves.length === 0 ? (
        <NoticeBanner message={t('rooms.noValves')} />
      ) : (
        <SurfacePanel>
          {valves.map((valve) => (
            <DeviceRow
              key={valve.id}
              device={valve}
              role="checkbox"
              checked={field.value.includes(valve.id)}
              onPress={() => field.onChange(toggleId(field.value, valve.id))}
            />
          ))}
        </SurfacePanel>
      )}
    </>
  );
}
