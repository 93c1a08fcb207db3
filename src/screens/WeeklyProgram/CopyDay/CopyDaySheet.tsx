import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { DayProgram } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { CheckMark } from '@/components/CheckMark/CheckMark';
import { DaySummary } from '@/components/DaySummary/DaySummary';
import { PillButton } from '@/components/PillButton/PillButton';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { setDayBands } from '../editing/programEditing';
import { WEEKDAY_GROUPS } from '../weekdayGroups';
import { styles } from './CopyDaySheet.styles';

type GroupName = keyof typeof WEEKDAY_GROUPS;

const GROUP_NAMES: GroupName[] = ['weekdays', 'weekend', 'allDays'];

export interface CopyDayProps {
  program: Program;
  sourceDay: DayProgram;
  onChange: (program: Program) => void;
}

function listTargetWeekdays(groupName: GroupName, sourceDay: DayProgram): number[] {
  return WEEKDAY_GROUPS[groupName].filter((weekday) => weekday !== sourceDay.weekday);
}

export function CopyDaySheet({
  program,
  sourceDay,
  onChange,
  ...sheetProps
}: CopyDayProps & SheetProps): ReactElement {
  const t = useTranslation();
  const { formatWeekday } = useFormatters();
  const sourceGroup = WEEKDAY_GROUPS.weekend.includes(sourceDay.weekday) ? 'weekend' : 'weekdays';
  const [targets, setTargets] = useState(listTargetWeekdays(sourceGroup, sourceDay));
  const otherDays = program.days.filter(({ weekday }) => weekday !== sourceDay.weekday);

  function toggleTarget(weekday: number): void {
    setTargets(
      targets.includes(weekday)
        ? targets.filter((target) => target !== weekday)
        : [...targets, weekday].sort(),
    );
  }

  function copyDay(): void {
    sheetProps.onClose();
    onChange(setDayBands(program, targets, sourceDay.bands));
  }

  const confirmLabel =
    targets.length > 0
      ? t('program.copy.confirm', { count: targets.length })
      : t('program.copy.chooseDay');

  return (
    <BottomSheet
      {...sheetProps}
      title={t('program.copy.title', { day: formatWeekday(sourceDay.weekday, 'long') })}
      footer={
        <ActionButton label={confirmLabel} disabled={targets.length === 0} onPress={copyDay} />
      }
    >
      <View role="radiogroup" aria-label={t('program.copy.presets')} style={styles.groups}>
        {GROUP_NAMES.map((groupName) => (
          <PillButton
            key={groupName}
            grow
            label={t(`program.copy.${groupName}`)}
            selected={shallow(targets, listTargetWeekdays(groupName, sourceDay))}
            onPress={() => setTargets(listTargetWeekdays(groupName, sourceDay))}
          />
        ))}
      </View>
      <SurfacePanel style={styles.days}>
        {otherDays.map((day) => (
          <PressableSurface
            key={day.weekday}
            role="checkbox"
            aria-checked={targets.includes(day.weekday)}
            onPress={() => toggleTarget(day.weekday)}
          >
            <DaySummary
              day={day}
              trailing={<CheckMark checked={targets.includes(day.weekday)} />}
            />
          </PressableSurface>
        ))}
      </SurfacePanel>
    </BottomSheet>
  );
}
