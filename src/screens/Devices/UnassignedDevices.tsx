import { router } from 'expo-router';
import Heater from 'lucide-react-native/icons/heater';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';

import type { ZigbeeDevice } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { DeviceRow } from '@/components/DeviceRow/DeviceRow';
import { ListRow } from '@/components/ListRow/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useBridgeBlock } from '@/hooks/useBridgeBlock';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useSheetState } from '@/hooks/useSheetState';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';
import { getDeviceKey, listUnassignedDevices } from '@/utils/bridgeDevices';

import { useBridgedRooms } from './useBridgedRooms';

interface UnassignedDeviceRowProps extends DisabledProps {
  device: ZigbeeDevice;
  onAdd?: (device: ZigbeeDevice) => void;
}

const UnassignedDeviceRow = memo(function UnassignedDeviceRow({
  device,
  onAdd,
  ...disabledProps
}: UnassignedDeviceRowProps): ReactElement {
  const t = useTranslation();
  const addButton = onAdd && (
    <ActionButton
      compact
      variant="outline"
      label={t('bridge.add.title')}
      accessibilityLabel={t('devices.addToRoom', { name: device.name })}
      {...disabledProps}
      onPress={() => onAdd(device)}
    />
  );
  return <DeviceRow device={device} trailing={addButton} />;
});

/** The devices in no room. The owner adds each to a new room or to an existing one. */
export function UnassignedDevices({ home, bridge }: LoadedBridge): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const bridgeBlock = useBridgeBlock(bridge);
  const rooms = useBridgedRooms({ home, bridge });
  const sheet = useSheetState();
  const [chosenDevice, setChosenDevice] = useState<ZigbeeDevice>();
  const devices = listUnassignedDevices(bridge);

  function openRoomForm(formPath: string, device: ZigbeeDevice): void {
    const deviceKey = encodeURIComponent(getDeviceKey(device));
    sheet.props.onClose();
    router.navigate(`/homes/${home.id}/rooms/${formPath}?deviceKey=${deviceKey}`);
  }

  const addDevice = useStableCallback((device: ZigbeeDevice): void => {
    if (rooms.length === 0) return openRoomForm('new', device);
    setChosenDevice(device);
    sheet.open();
  });

  return (
    <>
      {devices.length > 0 && (
        <>
          <SectionTitle title={t('devices.unassigned')} />
          <SurfacePanel>
            {devices.map((device) => (
              <UnassignedDeviceRow
                key={getDeviceKey(device)}
                device={device}
                onAdd={isOwner ? addDevice : undefined}
                {...bridgeBlock}
              />
            ))}
          </SurfacePanel>
        </>
      )}
      {devices.length === 0 && rooms.length === 0 && <NoticeBanner message={t('rooms.noValves')} />}
      <BottomSheet
        {...sheet.props}
        title={t('devices.addToRoom', { name: chosenDevice?.name ?? '' })}
      >
        {chosenDevice && (
          <SurfacePanel>
            <ListRow
              icon={Plus}
              title={t('rooms.newTitle')}
              onPress={() => openRoomForm('new', chosenDevice)}
            />
            {rooms.map(({ thermostat: { id, name } }) => (
              <ListRow
                key={id}
                icon={Heater}
                title={name}
                accessibilityLabel={t('devices.addToNamedRoom', { name })}
                onPress={() => openRoomForm(`${id}/edit`, chosenDevice)}
              />
            ))}
          </SurfacePanel>
        )}
      </BottomSheet>
    </>
  );
}
