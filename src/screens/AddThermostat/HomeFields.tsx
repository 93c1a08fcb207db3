import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/api/inputSchemas';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { ListRow } from '@/components/ListRow/ListRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TimeZoneSheet } from '@/components/TimeZoneSheet/TimeZoneSheet';
import { useTranslation } from '@/localization/useTranslation';
import { getTimeZoneCity } from '@/utils/timeZones';

import { styles } from './AddThermostatScreen.styles';
import type { PairingForm } from './pairThermostat';
import { useOwnedHomes } from './useOwnedHomes';

interface HomeFieldsProps {
  form: UseFormReturn<PairingForm>;
  onChooseHome: (homeId: string | null) => void;
}

function NewHomeFields({ form }: Pick<HomeFieldsProps, 'form'>): ReactElement {
  const t = useTranslation();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <FormTextField
        control={form.control}
        name="homeName"
        label={t('addThermostat.homeNameLabel')}
        characterLimit={MAX_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <SurfacePanel>
        <ListRow
          icon={Globe}
          title={t('common.timeZone')}
          subtitle={t('addThermostat.timeZoneHint')}
          value={getTimeZoneCity(timeZone)}
          onPress={() => setIsSheetVisible(true)}
        />
      </SurfacePanel>
      <TimeZoneSheet
        visible={isSheetVisible}
        value={timeZone}
        onSelect={(selectedZone) => form.setValue('timeZone', selectedZone)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function HomeFields({ form, onChooseHome }: HomeFieldsProps): ReactElement {
  const t = useTranslation();
  const homes = useOwnedHomes();
  const homeId = useWatch({ control: form.control, name: 'homeId' });

  return (
    <>
      {(homes.length > 0 || homeId !== null) && (
        <>
          <SectionTitle title={t('addThermostat.homeLabel')} />
          <View
            role="radiogroup"
            aria-label={t('addThermostat.homeLabel')}
            style={styles.homeOptions}
          >
            {homes.map(({ id, name }) => (
              <PillButton
                key={id}
                role="radio"
                label={name}
                selected={id === homeId}
                onPress={() => onChooseHome(id)}
              />
            ))}
            <PillButton
              role="radio"
              icon={Plus}
              label={t('addThermostat.newHome')}
              selected={homeId === null}
              onPress={() => onChooseHome(null)}
            />
          </View>
        </>
      )}
      {homeId === null && <NewHomeFields form={form} />}
    </>
  );
}
