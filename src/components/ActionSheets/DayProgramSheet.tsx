import moment from 'moment-timezone';
import { useState, type ReactElement } from 'react';

import { LIMITS } from '@/api/limits';
import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

import { ActionFormSheet } from './ActionFormSheet';
import { PresetPills } from './PresetPills';
import type { ActionSheetProps } from './types';

const DATE_FORMAT = 'YYYY-MM-DD';
const OTHER_DATE = 'other';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SUNDAY = 6;

export function DayProgramSheet(props: ActionSheetProps): ReactElement {
  const { action } = props;
  const { timeZone } = props.home;
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const today = moment.tz(useServerTime(), timeZone).startOf('day');
  const tomorrow = today.clone().add(1, 'day').format(DATE_FORMAT);
  const [date, setDate] = useState(action?.date ?? tomorrow);
  const [weekday, setWeekday] = useState(action?.weekday ?? SUNDAY);
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const presets = [
    { value: today.format(DATE_FORMAT), label: t('common.today') },
    { value: tomorrow, label: t('common.tomorrow') },
  ];
  const isOtherDate = isOtherChosen || presets.every(({ value }) => value !== date);
  const noon = moment.tz(date, timeZone).hour(12).toDate();

  function selectPreset(preset: string): void {
    setIsOtherChosen(preset === OTHER_DATE);
    if (preset !== OTHER_DATE) setDate(preset);
  }

  return (
    <ActionFormSheet
      {...props}
      title={t('actions.dayProgram.title')}
      subtitle={t('actions.dayProgram.message')}
      submitLabel={t('actions.dayProgram.submit', { weekday: format.formatWeekday(weekday) })}
      input={{ kind: 'dayProgram', payload: { actionId: action?.id, date, weekday } }}
    >
      <PresetPills
        label={t('actions.fields.day')}
        presets={[...presets, { value: OTHER_DATE, label: t('actions.fields.other') }]}
        value={isOtherDate ? OTHER_DATE : date}
        onChange={selectPreset}
      />
      {isOtherDate && (
        <SurfacePanel>
          <DateTimeRow
            label={t('actions.fields.day')}
            mode="date"
            timeZone={timeZone}
            value={noon}
            valueText={format.formatDay(noon)}
            minimumDate={today.toDate()}
            maximumDate={today.clone().add(LIMITS.maxOverrideLeadDays, 'days').toDate()}
            onChange={(value) => setDate(moment.tz(value, timeZone).format(DATE_FORMAT))}
          />
        </SurfacePanel>
      )}
      <SectionTitle title={t('actions.fields.runsAs')} />
      <PresetPills
        label={t('actions.fields.runsAs')}
        presets={WEEKDAYS.map((value) => ({
          value,
          label: format.formatWeekday(value, 'short'),
          accessibilityLabel: format.formatWeekday(value),
        }))}
        value={weekday}
        onChange={setWeekday}
      />
    </ActionFormSheet>
  );
}
