import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { RoomDevicesRequest, ZigbeeDevice } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { OptionSheet } from '@/components/OptionSheet/OptionSheet';
import { useDeviceFormatter } from '@/hooks/useDeviceFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { listChoices } from './roomDevices';
import type { DeviceFieldProps } from './ValveField';

export function SensorField({ bridge, savedDevices }: DeviceFieldProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const formatDevice = useDeviceFormatter();
  const sheet = useSheetState();
  const { field } = useController<RoomDevicesRequest, 'sensorId'>({ name: 'sensorId' });
  const requiredIds = [savedDevices.sensorId, field.value].filter((id) => id !== null);
  const sensors = listChoices(bridge, 'sensor', bridge.devices, requiredIds);

  function formatSensor({ name, reachable, temperatureC }: ZigbeeDevice): string {
    if (!reachable || temperatureC === null) return name;
    return `${name} · ${format.formatDegrees(temperatureC)}`;
  }

  const selectedSensor = sensors.find(({ id }) => id === field.value);
  const emptyValue = t(sensors.length === 0 ? 'rooms.noneFound' : 'rooms.none');
  return (
    <>
      <ListRow
        title={t('rooms.temperature')}
        value={selectedSensor ? formatSensor(selectedSensor) : emptyValue}
        onPress={sensors.length === 0 ? undefined : sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('rooms.temperature')}
        subtitle={t('rooms.temperatureHint')}
        options={[
          { value: null, label: t('rooms.none') },
          ...sensors.map((sensor) => ({
            value: sensor.id,
            label: sensor.name,
            description: formatDevice(sensor),
          })),
        ]}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
