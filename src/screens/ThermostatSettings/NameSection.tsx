import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { renameThermostat, type Thermostat } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { MAX_NAME_LENGTH, nameSchema } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { applyThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

const formSchema = z.object({ name: nameSchema });

export function NameSection({ thermostat }: { thermostat: Thermostat }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { control, formState, handleSubmit, resetField, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: thermostat.name },
    // Another member's rename must not replace text that is being typed.
    resetOptions: { keepDirtyValues: true },
  });

  const rename = useMutation({
    mutationFn: (body: z.infer<typeof formSchema>) =>
      renameThermostat({ path: { thermostatId: thermostat.id }, body }),
    onSuccess: ({ data }) => {
      resetField('name', { defaultValue: data.name });
      applyThermostat(data);
      Keyboard.dismiss();
      showToast({ tone: 'success', message: t('settings.name.saved') });
    },
    onError: (error) => setError('name', { message: getErrorMessage(error) }),
  });
  const submitName = handleSubmit((values) => rename.mutate(values));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name.label')}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => formState.isDirty && submitName()}
        {...connectionBlock}
      />
      {formState.isDirty && (
        <ActionButton
          label={t('settings.name.save')}
          compact
          loading={rename.isPending}
          onPress={submitName}
          {...connectionBlock}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}
