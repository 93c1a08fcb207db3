import { type ReactElement, useState } from 'react';

import type { Program, ScenarioCount } from '@/api/programSchema';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SegmentedControl } from '@/components/SegmentedControl/SegmentedControl';
import { useTranslation } from '@/localization/useTranslation';

import { isSameProgram } from '../editing/programEditing';
import { changeScenarioCount } from '../editing/scenarioCount';
import { ChangedDays } from './ChangedDays';

const SCENARIO_COUNTS: ScenarioCount[] = [4, 6];

interface ScenarioCountControlProps extends DisabledProps {
  program: Program;
  onChange: (program: Program) => void;
}

export function ScenarioCountControl({
  program,
  onChange,
  ...disabledProps
}: ScenarioCountControlProps): ReactElement {
  const t = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [lastSwitch, setLastSwitch] = useState<{ before: Program; after: Program } | null>(null);

  function applyCount(scenarioCount: ScenarioCount): void {
    const after = changeScenarioCount(program, scenarioCount);
    setIsConfirming(false);
    setLastSwitch({ before: program, after });
    onChange(after);
  }

  function selectCount(scenarioCount: ScenarioCount): void {
    // Switching back with no edit in between restores the program that the switch replaced.
    if (lastSwitch && isSameProgram(program, lastSwitch.after)) {
      setLastSwitch(null);
      onChange(lastSwitch.before);
    } else if (scenarioCount < program.scenarioCount) setIsConfirming(true);
    else applyCount(scenarioCount);
  }

  // The sheet keeps its content while it closes.
  const sixBandProgram = program.scenarioCount === 6 ? program : (lastSwitch?.before ?? program);

  return (
    <>
      <SegmentedControl
        {...disabledProps}
        label={t('program.scenarios.label')}
        options={SCENARIO_COUNTS.map((count) => ({
          value: count,
          label: t('program.scenarios.option', { count }),
        }))}
        value={program.scenarioCount}
        onChange={selectCount}
      />
      <ConfirmSheet
        worksOffline
        visible={isConfirming}
        title={t('program.scenarios.reduceTitle')}
        message={t('program.scenarios.reduceMessage')}
        confirmLabel={t('program.scenarios.reduce')}
        onConfirm={() => applyCount(4)}
        onClose={() => setIsConfirming(false)}
      >
        <ChangedDays program={sixBandProgram} />
      </ConfirmSheet>
    </>
  );
}
