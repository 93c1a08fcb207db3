import type { ComponentProps, ReactElement, ReactNode } from 'react';

import type { Thermostat } from '@/api/generated';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useHome } from '@/hooks/useHome';
import { useIsConnected } from '@/hooks/useIsConnected';

import { OfflineBanner } from './OfflineBanner';
import { UnconfirmedBanner } from './UnconfirmedBanner';

interface ThermostatScreenLayoutProps extends Omit<
  ComponentProps<typeof ScreenLayout>,
  'header' | 'isTab'
> {
  thermostat: Thermostat;
  /** Shown above the thermostat's name. Without it, that name is shown above the home's. */
  title?: string;
  trailing?: ReactNode;
  /** Shown above the unconfirmed banner, which would move it under the user's finger. */
  hero?: ReactNode;
}

export function ThermostatScreenLayout({
  thermostat,
  title,
  trailing,
  hero,
  children,
  ...layoutProps
}: ThermostatScreenLayoutProps): ReactElement {
  const home = useHome(thermostat.homeId);
  const isConnected = useIsConnected();

  return (
    <ScreenLayout
      {...layoutProps}
      header={
        <TopBar
          title={title ?? thermostat.name}
          subtitle={title ? thermostat.name : home?.name}
          trailing={trailing}
        />
      }
    >
      <ConnectionBanner />
      {isConnected && !thermostat.online && <OfflineBanner thermostat={thermostat} />}
      {hero}
      {!thermostat.configConfirmed && <UnconfirmedBanner />}
      {children}
    </ScreenLayout>
  );
}
