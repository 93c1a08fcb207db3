import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/api/getErrorMessage';
import { toRequestError, type RequestErrorCode } from '@/api/RequestError';
import { useDefaultHomeChoice } from '@/components/HomeFields/homeChoice';
import { useTranslation } from '@/localization/useTranslation';
import { offerPreheat } from '@/store/usePreheatOfferStore';
import { selectHome } from '@/store/useSnapshotStore';
import { offerStartingWeek } from '@/store/useStartingWeekOfferStore';
import { showToast } from '@/store/useToastStore';
import { formatPairingCode } from '@/utils/formatPairingCode';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { pairingFormSchema, pairThermostat, type PairingForm } from './pairThermostat';

const PAIRING_CODE_ERRORS: RequestErrorCode[] = [
  'code_unknown',
  'already_claimed',
  'device_offline',
];

interface PairingFormState {
  form: UseFormReturn<PairingForm>;
  status: 'idle' | 'pending' | 'error' | 'success';
  submitForm: () => void;
}

export function usePairingForm(): PairingFormState {
  const t = useTranslation();
  const { scannedCode } = useLocalSearchParams<{ scannedCode?: string }>();
  const form = useForm<PairingForm>({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: {
      code: '',
      name: '',
      ...useDefaultHomeChoice(),
    },
  });
  const { setValue, setError, handleSubmit } = form;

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
      if (isAsRequested) offerStartingWeek(id);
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

  return { form, status, submitForm };
}
