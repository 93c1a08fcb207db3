import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { applyHomeBridge } from '@/api/bridgeQueries';
import { updateRoomDevices, type RoomDevicesRequest } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { BridgedRoomLoader, type LoadedRoom } from '@/components/BridgeLoader/BridgedRoomLoader';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { showToast } from '@/store/useToastStore';

import { DeviceFields } from './DeviceFields';
import { roomDevicesSchema, useInitialDevices } from './roomDevices';
import { RoomFormLayout } from './RoomFormLayout';

export function EditRoomScreen(): ReactElement {
  const t = useTranslation();
  return (
    <BridgedRoomLoader title={t('rooms.edit')}>
      {(loaded) => <EditRoomForm {...loaded} />}
    </BridgedRoomLoader>
  );
}

function EditRoomForm({ home, bridge, thermostat, room }: LoadedRoom): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const form = useForm<RoomDevicesRequest>({
    resolver: zodResolver(roomDevicesSchema),
    defaultValues: useInitialDevices(bridge, room),
  });
  const mutation = useMutation({
    mutationFn: (body: RoomDevicesRequest) =>
      updateRoomDevices({ path: { thermostatId: thermostat.id }, body }),
    onSuccess: ({ data }) => {
      applyHomeBridge(data);
      showToast({ tone: 'success', message: t('rooms.saved', { name: thermostat.name }) });
    },
  });
  const temperature = format.formatCompactDegrees(LIMITS.releasedValveSetpointC);

  return (
    <RoomFormLayout
      home={home}
      bridge={bridge}
      title={thermostat.name}
      submitLabel={t('common.save')}
      mutation={mutation}
      hasChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
    >
      <FormProvider {...form}>
        <DeviceFields bridge={bridge} savedDevices={room} />
      </FormProvider>
      <NoticeBanner message={t('rooms.editHint', { temperature })} />
    </RoomFormLayout>
  );
}
