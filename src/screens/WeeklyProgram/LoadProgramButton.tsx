import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { OptionSheet } from '@/components/OptionSheet/OptionSheet';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useHomes } from '@/hooks/useHomes';
import { useTranslation } from '@/localization/useTranslation';
import { useSnapshotStore } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

import { fitProgramToRange } from './editing/programEditing';

interface LoadProgramButtonProps extends DisabledProps {
  thermostat: Thermostat;
  onLoad: (program: Program) => void;
}

export function LoadProgramButton({
  thermostat,
  onLoad,
  ...disabledProps
}: LoadProgramButtonProps): ReactElement | null {
  const t = useTranslation();
  const homes = useHomes();
  const sources = useSnapshotStore((state) => state.thermostats).filter(
    ({ id }) => id !== thermostat.id,
  );
  const [isChoosing, setIsChoosing] = useState(false);
  if (sources.length === 0) return null;

  function loadProgram(sourceId: string): void {
    const source = sources.find(({ id }) => id === sourceId);
    if (!source) return;
    onLoad(fitProgramToRange(source, thermostat.setpointRange));
    showToast({ message: t('program.load.loaded', { name: source.name }) });
  }

  return (
    <>
      <ActionButton
        {...disabledProps}
        compact
        variant="outline"
        icon={Download}
        label={t('program.load.open')}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('program.load.open')}
        subtitle={t('program.load.message')}
        options={sources.map((source) => ({
          value: source.id,
          label: source.name,
          description: homes.find(({ id }) => id === source.homeId)?.name,
        }))}
        onSelect={loadProgram}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
