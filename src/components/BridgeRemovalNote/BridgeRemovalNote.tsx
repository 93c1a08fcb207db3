import type { ReactElement } from 'react';

import type { BridgeSummary } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

/** Says what happens to the valves and the boiler when `bridge`, or its home, is removed. */
export function BridgeRemovalNote({ bridge }: { bridge: BridgeSummary }): ReactElement {
  const t = useTranslation();
  const temperature = useFormatters().formatCompactDegrees(LIMITS.releasedValveSetpointC);

  return (
    <>
      <AppText color="textMuted">{t('bridge.remove.valves', { temperature })}</AppText>
      {bridge.boiler && <AppText color="warning">{t('devices.relay.removeMessage')}</AppText>}
      {!bridge.online && <AppText color="warning">{t('bridge.remove.offline')}</AppText>}
    </>
  );
}
