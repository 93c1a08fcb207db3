import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { getOutcomeMessage, type CommandOutcome } from '@/commands/commandOutcome';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { colors } from '@/styles/colors';

import {
  isBatchPending,
  listUnconfirmedThermostats,
  type HolidayBatch,
} from './useHolidayCommands';

interface BatchResultSheetProps extends SheetProps {
  batch: HolidayBatch;
  onRetry: (batch: HolidayBatch) => void;
}

export function BatchResultSheet({ batch, onRetry, ...sheetProps }: BatchResultSheetProps) {
  const t = useTranslation();
  const failureCount = isBatchPending(batch) ? 0 : listUnconfirmedThermostats(batch).length;

  function describeResult({ id, name }: Thermostat) {
    const outcome = batch.outcomes[id];
    if (!outcome) return t('holiday.results.waiting');
    if (outcome.status === 'acked') return t(`holiday.results.${batch.command.kind}.succeeded`);
    return getOutcomeMessage(outcome, name);
  }

  const footer = (
    <>
      {failureCount > 0 && (
        <ActionButton
          label={t('holiday.results.retry', { count: failureCount })}
          onPress={() => onRetry(batch)}
        />
      )}
      <ActionButton
        label={t('common.done')}
        variant={failureCount > 0 ? 'text' : 'primary'}
        onPress={sheetProps.onClose}
      />
    </>
  );

  return (
    <BottomSheet {...sheetProps} title={t('holiday.results.title')} footer={footer}>
      <SurfacePanel role="list">
        {batch.thermostats.map((thermostat) => (
          <View key={thermostat.id} accessible role="listitem">
            <ListRow
              title={thermostat.name}
              subtitle={describeResult(thermostat)}
              trailing={<OutcomeIcon outcome={batch.outcomes[thermostat.id]} />}
            />
          </View>
        ))}
      </SurfacePanel>
    </BottomSheet>
  );
}

function OutcomeIcon({ outcome }: { outcome: CommandOutcome | undefined }) {
  if (!outcome) return <ActivityIndicator aria-hidden color={colors.textMuted} />;
  return outcome.status === 'acked' ? (
    <AppIcon icon={CircleCheck} color="success" />
  ) : (
    <AppIcon icon={TriangleAlert} color="danger" />
  );
}
