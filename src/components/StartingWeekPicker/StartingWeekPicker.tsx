import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/getErrorMessage';
import type { Program } from '@/api/programSchema';
import { startingWeeksQuery } from '@/api/startingWeeksQuery';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { PillButton } from '@/components/PillButton/PillButton';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './StartingWeekPicker.styles';
import { WeekPreview } from './WeekPreview';

export interface WeekSelection {
  /** A room kind, or the id of the thermostat whose program is copied. */
  sourceId: string;
  program: Program;
}

interface StartingWeekPickerProps {
  homeId: string;
  /** The thermostat that receives the week, which is not offered as a source. */
  excludedThermostatId?: string;
  value: WeekSelection | null;
  onChange: (value: WeekSelection) => void;
}

export function StartingWeekPicker({
  homeId,
  excludedThermostatId,
  value,
  onChange,
}: StartingWeekPickerProps): ReactElement {
  const t = useTranslation();
  const { data, error, isPending, refetch } = useQuery(startingWeeksQuery);
  const rooms = useHomeThermostats(homeId).filter(({ id }) => id !== excludedThermostatId);
  const [firstRoom] = rooms;
  const isCopying = rooms.some(({ id }) => id === value?.sourceId);

  function selectWeek(sourceId: string, { scenarioCount, days }: Program): void {
    onChange({ sourceId, program: { scenarioCount, days } });
  }

  if (isPending) return <SkeletonBlock height={96} radius={layoutSizes.radius.row} />;

  return (
    <View style={styles.picker}>
      {error && !data && (
        <NoticeBanner
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      )}
      <View role="radiogroup" aria-label={t('program.startingWeek.title')} style={styles.pills}>
        {data?.map((week) => (
          <PillButton
            key={week.roomKind}
            grow
            label={t(`program.startingWeek.kinds.${week.roomKind}`)}
            selected={week.roomKind === value?.sourceId}
            onPress={() => selectWeek(week.roomKind, week)}
          />
        ))}
        {firstRoom && (
          <PillButton
            grow
            label={t('program.startingWeek.copy')}
            selected={isCopying}
            onPress={() => selectWeek(firstRoom.id, firstRoom)}
          />
        )}
      </View>
      {isCopying && (
        <>
          <SectionTitle title={t('program.startingWeek.copyFrom')} />
          <View
            role="radiogroup"
            aria-label={t('program.startingWeek.copyFrom')}
            style={styles.pills}
          >
            {rooms.map((room) => (
              <PillButton
                key={room.id}
                label={room.name}
                selected={room.id === value?.sourceId}
                onPress={() => selectWeek(room.id, room)}
              />
            ))}
          </View>
        </>
      )}
      {value && <WeekPreview program={value.program} />}
    </View>
  );
}
