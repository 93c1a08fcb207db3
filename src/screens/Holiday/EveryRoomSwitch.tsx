import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import type { HolidayForm } from './useHolidayForm';

export function EveryRoomSwitch({ form, ...disabledProps }: { form: HolidayForm } & DisabledProps) {
  const t = useTranslation();
  const { formatList } = useFormatters();
  const replacedNames = form.otherThermostats.filter(getOpenHoliday).map(({ name }) => name);
  const subtitle =
    form.appliesToEveryRoom && replacedNames.length > 0
      ? t('holiday.replacesHolidays', { names: formatList(replacedNames) })
      : undefined;

  return (
    <SurfacePanel>
      <SwitchRow
        label={t('holiday.everyRoom')}
        subtitle={subtitle}
        value={form.appliesToEveryRoom}
        onChange={form.setAppliesToEveryRoom}
        {...disabledProps}
      />
    </SurfacePanel>
  );
}
