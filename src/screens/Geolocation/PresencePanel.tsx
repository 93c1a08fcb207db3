import type { Home } from '@/api/generated';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';

import { PresenceRow } from './PresenceRow';
import type { Participation } from './useParticipation';

export function PresencePanel({
  home,
  participation,
}: {
  home: Home;
  participation: Participation;
}) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const userId = useSessionStore(({ account }) => account?.id);
  const sessionId = useSessionStore((state) => state.sessionId);
  const isOnOtherPhone = home.members.some(
    (member) =>
      member.userId === userId && member.geoParticipating && member.geoSessionId !== sessionId,
  );

  return (
    <SurfacePanel>
      <SwitchRow
        label={t('geolocation.participation.label')}
        subtitle={isOnOtherPhone ? t('geolocation.participation.otherPhone') : undefined}
        value={participation.isParticipating}
        onChange={(participating) => void participation.changeParticipation(participating)}
        {...connectionBlock}
        disabled={connectionBlock.disabled || participation.isPending}
      />
      {home.members.map((member) => (
        <PresenceRow
          key={member.userId}
          home={home}
          member={member}
          isViewer={member.userId === userId}
        />
      ))}
    </SurfacePanel>
  );
}
