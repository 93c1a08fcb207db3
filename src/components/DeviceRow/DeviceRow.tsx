import type { ComponentProps, ReactElement } from 'react';

import type { ZigbeeDevice } from '@/api/generated';
import { DeviceIcon } from '@/components/DeviceIcon/DeviceIcon';
import { ListRow } from '@/components/ListRow/ListRow';
import { useDeviceFormatter } from '@/hooks/useDeviceFormatter';

interface DeviceRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  device: ZigbeeDevice;
}

/** A Zigbee device's name and state. A row that is not a choice also has the device's icon. */
export function DeviceRow({ device, ...rowProps }: DeviceRowProps): ReactElement {
  const formatDevice = useDeviceFormatter();

  return (
    <ListRow
      title={device.name}
      showFullTitle
      subtitle={formatDevice(device)}
      subtitleColor={device.reachable && !device.batteryLow ? 'textMuted' : 'warning'}
      leading={rowProps.checked === undefined && <DeviceIcon kind={device.kind} />}
      {...rowProps}
    />
  );
}
