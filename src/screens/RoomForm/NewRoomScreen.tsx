import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { createRoom } from '@/api/generated';
import { MAX_NAME_LENGTH, nameSchema } from '@/api/inputSchemas';
import { BridgeLoader, type LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { StartingWeekPicker } from '@/components/StartingWeekPicker/StartingWeekPicker';
import { useTranslation } from '@/localization/useTranslation';
import { offerPreheat } from '@/store/usePreheatOfferStore';
import { applyThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { playSuccessHaptic } from '@/utils/haptics';

import { DeviceFields } from './DeviceFields';
import { NO_DEVICES, roomDevicesSchema, useInitialDevices } from './roomDevices';
import { RoomFormLayout } from './RoomFormLayout';
import { useStartingWeek } from './useStartingWeek';

const newRoomSchema = roomDevicesSchema.extend({ name: nameSchema });

type NewRoomValues = z.infer<typeof newRoomSchema>;

export function NewRoomScreen(): ReactElement {
  const t = useTranslation();
  return (
    <BridgeLoader title={t('rooms.newTitle')}>
      {(loaded) => <NewRoomForm {...loaded} />}
    </BridgeLoader>
  );
}

function NewRoomForm({ home, bridge }: LoadedBridge): ReactElement {
  const t = useTranslation();
  // Every attempt sends the same id, so a retry after a lost response creates no second room.
  const [id] = useState(() => randomUUID());
  const [week, selectWeek] = useStartingWeek();
  const form = useForm<NewRoomValues>({
    resolver: zodResolver(newRoomSchema),
    defaultValues: { name: '', ...useInitialDevices(bridge, NO_DEVICES) },
  });
  const mutation = useMutation({
    mutationFn: ({ name, ...devices }: NewRoomValues) =>
      createRoom({
        path: { homeId: home.id },
        body: { id, name, devices, program: week?.program },
      }),
    onSuccess: ({ data: thermostat }) => {
      applyThermostat(thermostat);
      offerPreheat(thermostat.id);
      playSuccessHaptic();
      showToast({ tone: 'success', message: t('rooms.added', { name: thermostat.name }) });
    },
  });

  return (
    <RoomFormLayout
      home={home}
      bridge={bridge}
      title={t('rooms.newTitle')}
      submitLabel={t('rooms.add')}
      mutation={mutation}
      hasChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('addThermostat.nameLabel')}
        placeholder={t('addThermostat.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <FormProvider {...form}>
        <DeviceFields bridge={bridge} savedDevices={NO_DEVICES} />
      </FormProvider>
      <SectionTitle title={t('program.startingWeek.title')} />
      <StartingWeekPicker
        homeId={home.id}
        excludedThermostatId={id}
        value={week}
        onChange={selectWeek}
      />
    </RoomFormLayout>
  );
}
