import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { RoomDevicesRequest } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { DeviceRow } from '@/components/DeviceRow/DeviceRow';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { listChoices, toggleId } from './roomDevices';
import type { DeviceFieldProps } from './ValveField';

export function ContactField({ bridge, savedDevices }: DeviceFieldProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const sheet = useSheetState();
  const { field, fieldState } = useController<RoomDevicesRequest, 'contactIds'>({
    name: 'contactIds',
  });
  const requiredIds = [...savedDevices.contactIds, ...field.value];
  const contacts = listChoices(bridge, 'contact', bridge.devices, requiredIds);
  const selectedNames = contacts
    .filter(({ id }) => field.value.includes(id))
    .map(({ name }) => name);
  const emptyValue = t(contacts.length === 0 ? 'rooms.noneFound' : 'rooms.none');

  return (
    <>
      <ListRow
        title={t('rooms.window')}
        subtitle={fieldState.error?.message}
        subtitleColor="danger"
        value={format.formatList(selectedNames) || emptyValue}
        onPress={contacts.length === 0 ? undefined : sheet.open}
      />
      <BottomSheet
        {...sheet.props}
        title={t('rooms.window')}
        subtitle={t('rooms.windowHint')}
        footer={<ActionButton label={t('common.done')} onPress={sheet.props.onClose} />}
      >
        <SurfacePanel>
          {contacts.map((contact) => (
            <DeviceRow
              key={contact.id}
              device={contact}
              role="checkbox"
              checked={field.value.includes(contact.id)}
              onPress={() => field.onChange(toggleId(field.value, contact.id))}
            />
          ))}
        </SurfacePanel>
      </BottomSheet>
    </>
  );
}
