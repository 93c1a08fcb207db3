import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import type { Coordinates } from '@/services/LocationService';

import { geofenceSchema, type GeofenceValues } from './geofenceSchema';

// The numeric keyboards of iOS have no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinatesFormProps {
  pin: Coordinates | null;
  radiusM: number;
  onSubmit: (values: GeofenceValues) => void;
}

export function CoordinatesForm({ pin, radiusM, onSubmit }: CoordinatesFormProps) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(geofenceSchema, undefined, { raw: true }),
    defaultValues: {
      lat: String(pin?.lat ?? ''),
      lng: String(pin?.lng ?? ''),
      radiusM: String(radiusM),
    },
  });
  const submitForm = () => void handleSubmit((texts) => onSubmit(geofenceSchema.parse(texts)))();
  const degreeFieldProps = {
    control,
    keyboardType: SIGNED_DECIMAL_KEYBOARD,
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <>
      <FormTextField
        {...degreeFieldProps}
        name="lat"
        label={t('geolocation.coordinates.latitude')}
        onSubmitEditing={() => setFocus('lng')}
      />
      <FormTextField
        {...degreeFieldProps}
        name="lng"
        label={t('geolocation.coordinates.longitude')}
        onSubmitEditing={() => setFocus('radiusM')}
      />
      <FormTextField
        control={control}
        name="radiusM"
        label={t('geolocation.coordinates.radius')}
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ActionButton label={t('common.save')} onPress={submitForm} {...connectionBlock} />
    </>
  );
}
