import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/api/inputSchemas';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { ListRow } from '@/components/ListRow/ListRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TimeZoneSheet } from '@/components/TimeZoneSheet/TimeZoneSheet';
import { useOwnedHomes } from '@/hooks/useOwnedHomes';
import { useTranslation } from '@/localization/useTranslation';
import { getTimeZoneCity } from '@/utils/timeZones';

import { useDefaultHomeChoice, type HomeChoice } from './homeChoice';
import { styles } from './HomeFields.styles';

function NewHomeFields(): ReactElement {
  const form = useFormContext<HomeChoice>();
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

/** Edits the `HomeChoice` fields of the surrounding `FormProvider`. */
export function HomeFields(): ReactElement {
  const { control, formState, resetField, setValue } = useFormContext<HomeChoice>();
  const t = useTranslation();
  const homes = useOwnedHomes();
  const homeId = useWatch({ control, name: 'homeId' });
  const defaultHomeId = useDefaultHomeChoice().homeId;
  const hasNamedNewHome = Boolean(formState.dirtyFields.homeName);
  const [hasChosenHome, setHasChosenHome] = useState(false);

  // The homes can load, or gain one, after the form has opened.
  useEffect(() => {
    if (!hasChosenHome && !hasNamedNewHome) setValue('homeId', defaultHomeId);
  }, [defaultHomeId, hasChosenHome, hasNamedNewHome, setValue]);

  function chooseHome(chosenHomeId: string | null): void {
    setHasChosenHome(true);
    // An invalid name in the hidden field would block the form.
    if (chosenHomeId !== null) resetField('homeName');
    setValue('homeId', chosenHomeId);
  }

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
                onPress={() => chooseHome(id)}
              />
            ))}
            <PillButton
              role="radio"
              icon={Plus}
              label={t('addThermostat.newHome')}
              selected={homeId === null}
              onPress={() => chooseHome(null)}
            />
          </View>
        </>
      )}
      {homeId === null && <NewHomeFields />}
    </>
  );
}
