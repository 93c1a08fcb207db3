import type { ReactElement } from 'react';

import { LIMITS } from '@/api/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { ActionFormSheet } from './ActionFormSheet';
import type { ActionSheetProps } from './types';

export function FrostOnlySheet(props: ActionSheetProps): ReactElement {
  const t = useTranslation();
  const temperature = useFormatters().formatCompactDegrees(LIMITS.frostOnlySetpointC);

  return (
    <ActionFormSheet
      {...props}
      title={t('actions.names.frostOnly')}
      subtitle={t('actions.frostOnly.message', { temperature })}
      submitLabel={t('actions.frostOnly.submit')}
      input={{ kind: 'frostOnly', payload: { actionId: props.action?.id } }}
    />
  );
}
