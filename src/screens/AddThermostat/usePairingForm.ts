import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/api/getErrorMessage';
import { toRequestError, type RequestErrorCode } from '@/api/RequestError';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { getPhoneTimeZone } from '@/localization/usePreferenceStore';
import { useTranslation } from '@/localization/useTranslation';
import { offerPreheat } from '@/store/usePreheatOfferStore';
import { selectHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { pairingFormSchema, pairThermostat, type PairingForm } from './pairThermostat';
import { useOwnedHomes } from './useOwnedHomes';

const PAIRING_CODE_ERRORS: RequestErrorCode[] = [
  'code_unknown',
  'already_claimed',
  'device_offline',
];

interface PairingFormState {
  form: UseFormReturn<PairingForm>;
  status: 'idle' | 'pending' | 'error' | 'success';
  chooseHome: (homeId: string | null) => void;
  submitForm: () => void;
}

/** Inserts the hyphens that the label prints. */
function formatPairingCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function usePairingForm(): PairingFormState {
  const t = useTranslation();
  const selectedHome = useSelectedHome();
  const ownedHomes = useOwnedHomes();
  const defaultHome = ownedHomes.find((home) => home === selectedHome) ?? ownedHomes[0];
  const defaultHomeId = defaultHome?.id ?? null;
  const { scannedCode } = useLocalSearchParams<{ scannedCode?: string }>();
  const form = useForm<PairingForm>({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: {
      code: '',
      name: '',
      homeId: defaultHomeId,
      homeName: t('addThermostat.defaultHomeName'),
      timeZone: getPhoneTimeZone(),
    },
  });
  const { setValue, setError, handleSubmit } = form;
  const { dirtyFields } = form.formState;
  const hasNamedNewHome = Boolean(dirtyFields.homeName);
  const [hasChosenHome, setHasChosenHome] = useState(false);

  // The homes can load, or gain one, after the form has opened.
  useEffect(() => {
    if (!hasChosenHome && !hasNamedNewHome) setValue('homeId', defaultHomeId);
  }, [defaultHomeId, hasChosenHome, hasNamedNewHome, setValue]);

  function chooseHome(homeId: string | null): void {
    setHasChosenHome(true);
    // An invalid name in the hidden field would block the form.
    if (homeId !== null) form.resetField('homeName');
    setValue('homeId', homeId);
  }

  useEffect(() => {
    if (!scannedCode) return;
    setValue('code', formatPairingCode(scannedCode), { shouldDirty: true, shouldValidate: true });
    // Cleared so that a second scan of the same label fills the field again.
    router.setParams({ scannedCode: undefined });
  }, [scannedCode, setValue]);

  const { mutate, status } = useMutation({
    mutationFn: pairThermostat,
    onSuccess: ({ id, homeId, name }, values) => {
      const isAsRequested = name === values.name && (values.homeId ?? homeId) === homeId;
      const message = t(`addThermostat.${isAsRequested ? 'paired' : 'alreadyPaired'}`, { name });
      selectHome(homeId);
      offerPreheat(id);
      playSuccessHaptic();
      showToast({ tone: 'success', message });
    },
    onError: (error) => {
      const field = PAIRING_CODE_ERRORS.includes(toRequestError(error).code) ? 'code' : 'root';
      playErrorHaptic();
      setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });

  function submitForm(): void {
    if (status !== 'pending') void handleSubmit((values) => mutate(values))();
  }

  return { form, status, chooseHome, submitForm };
}
