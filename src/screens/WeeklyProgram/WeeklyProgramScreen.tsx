import moment from 'moment-timezone';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { PoweredOffBanner } from '@/components/PoweredOffBanner/PoweredOffBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import {
  type LoadedThermostat,
  ThermostatLoader,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';
import { getServerTime } from '@/store/useSnapshotStore';
import { layoutSizes } from '@/styles/layoutSizes';

import { CollapsedDay } from './CollapsedDay/CollapsedDay';
import { CopyDayButton } from './CopyDay/CopyDayButton';
import { CopyToRoomsButton } from './CopyToRooms/CopyToRoomsButton';
import { DayEditor } from './DayEditor/DayEditor';
import { DaySelector } from './DaySelector/DaySelector';
import { getDay, setDayBands } from './editing/programEditing';
import { LoadProgramButton } from './LoadProgramButton';
import { SaveFooter } from './SaveFooter';
import { ScenarioCountControl } from './ScenarioCount/ScenarioCountControl';
import { useProgramDraft } from './useProgramDraft';
import { styles } from './WeeklyProgramScreen.styles';

function ProgramSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={layoutSizes.touchTarget} radius={layoutSizes.radius.field} />
      <SkeletonBlock height={layoutSizes.touchTarget} radius={layoutSizes.radius.round} />
      <SkeletonBlock height={380} radius={layoutSizes.radius.card} />
    </>
  );
}

function ProgramContent({ thermostat, home }: LoadedThermostat): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);
  const scrollRef = useRef<ScrollView>(null);
  const [weekday, setWeekday] = useState(
    () => moment.tz(getServerTime(), home.timeZone).isoWeekday() - 1,
  );
  const {
    program,
    status,
    hasUnsentChanges,
    hasConflict,
    editProgram,
    discardDraft,
    saveDraft,
    copyToRooms,
  } = useProgramDraft(thermostat);
  const controls = { disabled: block !== null, disabledReason: block?.message };
  const editorProps = { ...controls, program, onChange: editProgram };
  const day = getDay(program, weekday);

  const expandDay = useCallback((expandedWeekday: number) => {
    setWeekday(expandedWeekday);
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);

  return (
    <ThermostatScreenLayout
      thermostat={thermostat}
      title={t('program.title')}
      scrollRef={scrollRef}
      footer={<SaveFooter {...controls} status={status} onSave={() => void saveDraft()} />}
    >
      <PoweredOffBanner thermostat={thermostat} />
      {hasConflict && (
        <NoticeBanner
          tone="warning"
          message={t('program.conflict.message')}
          action={{ label: t('program.conflict.discard'), onPress: discardDraft }}
        />
      )}
      <ScenarioCountControl {...editorProps} />
      <DaySelector selectedWeekday={weekday} onSelect={setWeekday} />
      <View style={styles.copyButtons}>
        <CopyDayButton {...editorProps} sourceDay={day} />
        <CopyToRoomsButton
          {...controls}
          sourceRoom={thermostat}
          program={program}
          isDraft={hasUnsentChanges}
          onCopy={copyToRooms}
        />
      </View>
      <DayEditor
        key={weekday}
        {...controls}
        day={day}
        setpointRange={thermostat.setpointRange}
        onChange={(bands) => editProgram(setDayBands(program, [weekday], bands))}
      />
      <TimeZoneNotice timeZone={home.timeZone} />
      {program.days
        .filter((otherDay) => otherDay !== day)
        .map((otherDay) => (
          <CollapsedDay key={otherDay.weekday} day={otherDay} onExpand={expandDay} />
        ))}
      <LoadProgramButton {...controls} thermostat={thermostat} onLoad={editProgram} />
      <DiscardChangesGuard hasChanges={hasUnsentChanges} onDiscard={discardDraft} />
    </ThermostatScreenLayout>
  );
}

export function WeeklyProgramScreen(): ReactElement {
  const t = useTranslation();

  return (
    <ThermostatLoader title={t('program.title')} skeleton={<ProgramSkeleton />}>
      {(loaded) => <ProgramContent {...loaded} />}
    </ThermostatLoader>
  );
}
