import type { Thermostat } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { submitCommand } from '@/commands/submitCommand';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { fitSetpointToRange } from '@/utils/setpointRange';

import { useDeviceSetting } from './useDeviceSetting';

export function EcoSection({
  thermostat,
  ...disabledProps
}: { thermostat: Thermostat } & DisabledProps) {
  const t = useTranslation();
  const { formatDegrees } = useFormatters();
  const eco = useDeviceSetting(thermostat.ecoSetpointC, (ecoSetpointC) =>
    submitCommand(thermostat.id, { kind: 'eco', payload: { ecoSetpointC } }),
  );
  const appliedC = fitSetpointToRange(eco.value, thermostat.setpointRange);

  return (
    <>
      <SectionTitle title={t('settings.eco.title')} />
      <SurfacePanel padded>
        <TemperatureStepper
          label={t('settings.eco.title')}
          caption={t(eco.isPending ? 'commands.sending' : 'settings.eco.caption')}
          valueC={eco.value}
          minC={LIMITS.minEcoSetpointC}
          maxC={LIMITS.maxSetpointC}
          pending={eco.isPending}
          onChange={eco.saveValue}
          {...disabledProps}
        />
      </SurfacePanel>
      {appliedC !== eco.value && (
        <NoticeBanner
          message={t('settings.eco.adjusted', {
            chosen: formatDegrees(eco.value),
            applied: formatDegrees(appliedC),
          })}
        />
      )}
    </>
  );
}
