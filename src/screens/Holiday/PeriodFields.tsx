import { AppText } from '@/components/AppText/AppText';
import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { FieldError } from '@/components/FieldError/FieldError';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { moveStart } from '@/utils/periods';

import { styles } from './Holiday.styles';
import type { HolidayForm } from './useHolidayForm';

interface PeriodFieldsProps extends DisabledProps {
  form: HolidayForm;
  timeZone: string;
}

export function PeriodFields({ form, ...rowProps }: PeriodFieldsProps) {
  const t = useTranslation();
  const { timeZoneNotice } = useFormatters(rowProps.timeZone);
  const { draft, setDraft, periodError, savedHoliday, now } = form;
  const startsOnSave =
    !periodError && savedHoliday?.status !== 'active' && Date.parse(draft.startAt) <= now;
  const notes = [startsOnSave && t('holiday.startsNow'), timeZoneNotice].filter(Boolean);

  return (
    <>
      <SurfacePanel>
        <DateTimeRow
          label={t('holiday.starts')}
          mode="datetime"
          value={new Date(draft.startAt)}
          onChange={(start) => setDraft(moveStart(draft, start, rowProps.timeZone))}
          {...rowProps}
        />
        <DateTimeRow
          label={t('holiday.ends')}
          mode="datetime"
          value={new Date(draft.endAt)}
          onChange={(end) => setDraft({ ...draft, endAt: end.toISOString() })}
          {...rowProps}
        />
      </SurfacePanel>
      {periodError && <FieldError message={t(`holiday.${periodError}`)} />}
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {notes.join('\n')}
        </AppText>
      )}
    </>
  );
}
