import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage } from '@/api/getErrorMessage';
import { MAX_NAME_LENGTH } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

interface NameSheetProps extends SheetProps {
  title: string;
  subtitle?: string;
  label: string;
  savedName: string;
  schema: z.ZodType<string, string>;
  saveName: (name: string) => Promise<unknown>;
}

/** Edits one name. Text that was not saved is still there when the sheet opens again. */
export function NameSheet({
  label,
  savedName,
  schema,
  saveName,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const t = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    values: { name: savedName },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await saveName(name);
      sheetProps.onClose();
    } catch (error) {
      setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ActionButton
          label={t('common.save')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        hideLabel
        placeholder={label}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
