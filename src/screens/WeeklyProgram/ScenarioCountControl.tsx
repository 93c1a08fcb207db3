import { type ReactElement, useState } from 'react';

import type { Program, ScenarioCount } from '@/api/programSchema';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SegmentedControl } from '@/components/SegmentedControl/SegmentedControl';
import { useTranslation } from '@/localization/useTranslation';

import { changeScenarioCount } from './editing/scenarioCount';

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

  function applyCount(scenarioCount: ScenarioCount): void {
    setIsConfirming(false);
    onChange(changeScenarioCount(program, scenarioCount));
  }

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
        onChange={(count) =>
          count < program.scenarioCount ? setIsConfirming(true) : applyCount(count)
        }
      />
      <ConfirmSheet
        worksOffline
        visible={isConfirming}
        title={t('program.scenarios.reduceTitle')}
        message={t('program.scenarios.reduceMessage')}
        confirmLabel={t('program.scenarios.reduce')}
        onConfirm={() => applyCount(4)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
