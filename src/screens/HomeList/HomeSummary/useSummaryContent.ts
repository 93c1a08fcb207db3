import type { Action, Home, Thermostat } from '@/api/generated';
import { endActions } from '@/commands/actionCommands';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { useGeoAwayTitle } from '@/hooks/useGeoAwayTitle';
import { useResumeProgram } from '@/hooks/useResumeProgram';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import type { GradientName } from '@/styles/gradients';
import { listRoomsWithAction } from '@/utils/homeActions';
import { isHeating, isResponding } from '@/utils/thermostatAppearance';

import { findFeaturedAction, listEndedActions, type FeaturedAction } from './featuredAction';

interface SummaryContent {
  gradient: GradientName;
  title: string;
  subtitle: string;
  action?: Action;
  endButton?: { label: string; onPress: () => void; loading?: boolean } & DisabledProps;
}

const GRADIENTS: Record<FeaturedAction['kind'], GradientName> = {
  boost: 'heating',
  holiday: 'holiday',
  setback: 'holiday',
  frostOnly: 'holiday',
  holidayPause: 'idle',
};

/** Returns the home's state: a running action, or else geo-away, or else what is heating. */
export function useSummaryContent(
  home: Home,
  rooms: Thermostat[],
  confirmEnd: (action: Action) => void,
): SummaryContent {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const actionTexts = useActionTexts(home);
  const connectionBlock = useConnectionBlock();
  const geoAwayTitle = useGeoAwayTitle(home.id);
  const resumeButton = useResumeProgram(home.id);

  function describeAction(action: FeaturedAction): SummaryContent {
    const { kind } = action;
    const actionIds = listEndedActions(rooms, action).map(({ id }) => id);
    const count = listRoomsWithAction(rooms, action.id).length;
    return {
      action,
      gradient: GRADIENTS[kind],
      title: actionTexts.formatTitle(action),
      subtitle:
        kind === 'setback'
          ? t('homeList.summary.turnedDown', { count })
          : actionTexts.formatDetails(action),
      endButton: {
        label: kind === 'frostOnly' ? resumeButton.label : t(`homeList.summary.end.${kind}`),
        // A holiday's dates are lost, and the home may be empty.
        onPress: () =>
          kind === 'holiday' ? confirmEnd(action) : endActions(home.id, rooms, actionIds),
        ...connectionBlock,
      },
    };
  }

  function describeReadings(): string {
    const readings = rooms.filter(isResponding).flatMap(({ measuredC }) => measuredC ?? []);
    if (readings.length === 0) return t('thermostat.noReading');
    const minimum = format.formatDegrees(Math.min(...readings));
    const maximum = format.formatDegrees(Math.max(...readings));
    return minimum === maximum
      ? t('homeList.card.inside', { temperature: minimum })
      : t('homeList.summary.range', { minimum, maximum });
  }

  const action = findFeaturedAction(rooms);
  if (action) return describeAction(action);
  if (home.geoAwaySince !== null) {
    const time = format.formatNearbyTime(home.geoAwaySince, now);
    const subtitle = t('geolocation.status.ecoDetail', { time });
    return { gradient: 'holiday', title: geoAwayTitle, subtitle, endButton: resumeButton };
  }
  const subtitle = describeReadings();
  if (!rooms.some(isResponding))
    return { gradient: 'flat', title: t('homeList.summary.offline'), subtitle };
  const count = rooms.filter(isHeating).length;
  const title = count > 0 ? t('homeList.summary.heating', { count }) : t('homeList.summary.idle');
  return { gradient: 'idle', title, subtitle };
}
