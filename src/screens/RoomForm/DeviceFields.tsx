import type { ReactElement } from 'react';

import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';

import { ContactField } from './ContactField';
import { SensorField } from './SensorField';
import { ValveField, type DeviceFieldProps } from './ValveField';

/** Edits the `RoomDevicesRequest` fields of the surrounding `FormProvider`. */
export function DeviceFields(props: DeviceFieldProps): ReactElement {
  const t = useTranslation();
  return (
    <>
      <ValveField {...props} />
      <SectionTitle title={t('rooms.sensors')} />
      <SurfacePanel>
        <SensorField {...props} />
        <ContactField {...props} />
      </SurfacePanel>
    </>
  );
}
