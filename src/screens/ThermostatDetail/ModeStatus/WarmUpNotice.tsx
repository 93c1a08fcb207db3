import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';

import { useWarmUpText } from './useWarmUpText';

export function WarmUpNotice(props: LoadedThermostat): ReactNode {
  const text = useWarmUpText(props);
  if (!text) return null;
  return (
    <NoticeBanner
      icon={Clock}
      tone={props.thermostat.warmUp?.isLate ? 'warning' : 'info'}
      title={text.detail ? text.title : undefined}
      message={text.detail ?? text.title}
    />
  );
}
