import type { ReactElement } from 'react';
import * as z from 'zod';

import type { Account } from '@/api/generated';
import { nameSchema } from '@/api/inputSchemas';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { NameSheet } from '@/components/NameSheet/NameSheet';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getMemberName } from '@/utils/members';

const optionalNameSchema = z
  .string()
  .trim()
  .pipe(nameSchema.or(z.literal('')));

export function ProfilePanel({ account }: { account: Account }): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const nameSheet = useSheetState();
  const { mutateAsync } = useAccountMutation();

  return (
    <>
      <SurfacePanel>
        <ListRow
          leading={<Avatar name={getMemberName(account)} />}
          title={getMemberName(account)}
          subtitle={account.displayName ? account.email : t('account.name.add')}
          onPress={nameSheet.open}
          {...connectionBlock}
        />
      </SurfacePanel>
      <NameSheet
        {...nameSheet.props}
        title={t('account.name.title')}
        subtitle={t('account.name.explanation')}
        label={t('account.name.label')}
        savedName={account.displayName}
        schema={optionalNameSchema}
        saveName={(displayName) => mutateAsync({ displayName })}
      />
    </>
  );
}
