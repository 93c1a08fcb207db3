import type { SetpointRange } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl/SegmentedControl';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { fitSetpointToRange } from '@/utils/setpointRange';

import type { HolidayForm } from './useHolidayForm';

interface ActionFieldsProps extends DisabledProps {
  form: HolidayForm;
}

const FULL_RANGE: SetpointRange = {
  minC: LIMITS.minSetpointC,
  maxC: LIMITS.maxSetpointC,
  stepC: LIMITS.setpointStepC,
};

export function ActionFields({ form, ...disabledProps }: ActionFieldsProps) {
  const t = useTranslation();
  const { formatCompactDegrees } = useFormatters();
  const { draft, setDraft } = form;
  const [firstRoom, ...otherRooms] = form.rooms.filter(({ id }) => form.selectedIds.includes(id));
  // With several rooms, each device fits the setpoint to its own range.
  const setpointRange = firstRoom && otherRooms.length === 0 ? firstRoom.setpointRange : FULL_RANGE;
  const minC = fitSetpointToRange(LIMITS.minSetpointC, setpointRange);
  const maxC = fitSetpointToRange(LIMITS.maxAntifreezeC, setpointRange);
  const rangeCaption = t('holiday.antifreezeRange', {
    minimum: formatCompactDegrees(minC),
    maximum: formatCompactDegrees(maxC),
  });

  return (
    <>
      <SectionTitle title={t('holiday.action')} />
      <SegmentedControl
        label={t('holiday.action')}
        options={[
          { value: 'off', label: t('common.off') },
          { value: 'antifreeze', label: t('holiday.antifreeze') },
        ]}
        value={draft.action}
        onChange={(action) => setDraft({ ...draft, action })}
        {...disabledProps}
      />
      {draft.action === 'off' ? (
        <NoticeBanner tone="warning" message={t('holiday.noFrostProtection')} />
      ) : (
        <SurfacePanel padded>
          <TemperatureStepper
            label={t('holiday.antifreezeTemperature')}
            caption={minC === maxC ? t('holiday.lowestSetpoint') : rangeCaption}
            valueC={fitSetpointToRange(draft.antifreezeC, setpointRange)}
            minC={minC}
            maxC={maxC}
            stepC={setpointRange.stepC}
            onChange={(antifreezeC) => setDraft({ ...draft, antifreezeC })}
            {...disabledProps}
          />
        </SurfacePanel>
      )}
    </>
  );
}
