import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Power from 'lucide-react-native/icons/power';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import type { Formatters } from '@/hooks/useFormatters';
import type { DisplayedThermostat } from '@/hooks/useThermostat';
import type { Translate } from '@/localization/types';
import { ACTION_ICONS, getActionName } from '@/utils/actionAppearance';
import { getHeldSetpoint, getPreheat, isWindowPaused } from '@/utils/deviceStates';
import { isHeating, isResponding, MODE_ICONS } from '@/utils/thermostatAppearance';

import { isRoomAdjustment } from '../HomeSummary/featuredAction';

interface CardContext {
  thermostat: DisplayedThermostat;
  t: Translate;
  format: Formatters;
  now: number;
}

export interface IconLabel {
  icon: LucideIcon;
  label: string;
}

interface CardContent {
  badge: IconLabel;
  setpointText: string;
  caption: string | null;
  footnotes: IconLabel[];
  accessibilityLabel: string;
}

export interface CardBodyProps {
  thermostat: DisplayedThermostat;
  content: CardContent;
  /** Drawn last, inside the panel. */
  children?: ReactNode;
}

function getBadge({ thermostat, t }: CardContext): IconLabel {
  if (!thermostat.online) return { icon: WifiOff, label: t('thermostat.offline') };
  if (!thermostat.powered) return { icon: Power, label: t('common.off') };
  if (thermostat.activeAction && thermostat.activeAction.kind !== 'holidayPause') {
    const name = getActionName(thermostat.activeAction);
    return { icon: ACTION_ICONS[name], label: t(`actions.names.${name}`) };
  }
  return { icon: MODE_ICONS[thermostat.mode], label: t(`thermostat.modes.${thermostat.mode}`) };
}

function getSetpointText({ thermostat, t, format }: CardContext): string {
  const setpointC = getHeldSetpoint(thermostat);
  if (setpointC === null) return t('homeList.card.heatingOff');
  return t('homeList.card.setTo', { temperature: format.formatDegrees(setpointC) });
}

function getCaption({ thermostat, t, format, now }: CardContext): string | null {
  const { mode, nextChange, activeAction } = thermostat;
  if (thermostat.isPending) return t('commands.sending');
  if (!thermostat.online) {
    return t('homeList.card.lastSeen', {
      time: format.formatRelativeTime(thermostat.lastSeen, now),
    });
  }
  if (!thermostat.powered) return t('homeList.card.noFrostProtection');
  // A footnote describes these.
  if (isWindowPaused(thermostat) || getPreheat(thermostat)) return null;
  // The summary, or the list below it, says when these end.
  if (activeAction ? !isRoomAdjustment(activeAction) : mode === 'geoAway') return null;
  if (nextChange)
    return t('homeList.card.until', { time: format.formatNearbyTime(nextChange.at, now) });
  return mode === 'permManual' ? t('homeList.card.untilChanged') : null;
}

function describeDeviceState({ thermostat, t, format, now }: CardContext): IconLabel | null {
  if (isWindowPaused(thermostat)) return { icon: Wind, label: t('room.windowOpen') };
  const preheat = getPreheat(thermostat);
  if (!preheat) return null;
  const time = format.formatNearbyTime(preheat.dueAt, now);
  return { icon: Sunrise, label: t('room.preheatingFor', { time }) };
}

function describeLowBattery({ thermostat: { battery }, t, format }: CardContext): IconLabel | null {
  if (!battery?.isLow) return null;
  const label =
    battery.levelPercent === null
      ? t('room.health.labels.lowBattery')
      : t('room.health.labels.batteryLevel', { level: format.formatPercent(battery.levelPercent) });
  return { icon: BatteryLow, label };
}

function listFootnotes(context: CardContext): IconLabel[] {
  const { thermostat, t } = context;
  const { online, fault, sensorFault, configConfirmed } = thermostat;
  const footnotes = [describeDeviceState(context), describeLowBattery(context)].filter(
    (footnote) => footnote !== null,
  );
  if (online && sensorFault) {
    footnotes.push({ icon: TriangleAlert, label: t(`room.health.labels.${sensorFault}`) });
  }
  if (fault) footnotes.push({ icon: TriangleAlert, label: t(`thermostat.faults.${fault}`) });
  if (!configConfirmed)
    footnotes.push({ icon: TriangleAlert, label: t('thermostat.unconfirmed.title') });
  return footnotes;
}

function describeRoom({ thermostat, t, format }: CardContext): string[] {
  const { name, measuredC } = thermostat;
  return [
    name,
    measuredC === null
      ? t('thermostat.noReading')
      : t('homeList.card.inside', { temperature: format.formatDegreesWithUnit(measuredC) }),
    ...(isResponding(thermostat) ? [t('thermostat.online')] : []),
    ...(isHeating(thermostat) ? [t('thermostat.heating')] : []),
  ];
}

export function getCardContent(context: CardContext): CardContent {
  const badge = getBadge(context);
  const setpointText = getSetpointText(context);
  const caption = getCaption(context);
  const footnotes = listFootnotes(context);
  const accessibilityLabel = [
    ...describeRoom(context),
    badge.label,
    setpointText,
    caption,
    ...footnotes.map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(context.t('common.list.separator'));
  return { badge, setpointText, caption, footnotes, accessibilityLabel };
}
