import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { useTranslation } from '@/localization/useTranslation';

import { InlineMessage } from './InlineMessage';

interface QueryErrorProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

export function QueryError({ title, query }: QueryErrorProps) {
  const t = useTranslation();
  return (
    <InlineMessage icon={CloudOff} title={title} message={getErrorMessage(query.error)}>
      <ActionButton
        variant="outline"
        compact
        label={t('common.tryAgain')}
        onPress={() => void query.refetch()}
      />
    </InlineMessage>
  );
}
