import type { Home } from '@/api/generated';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useSheetState } from '@/hooks/useSheetState';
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
  const moveSheet = useSheetState();
  const userId = useSessionStore(({ account }) => account?.id);
  const sessionId = useSessionStore((state) => state.sessionId);
  const isOnOtherPhone = home.members.some(
    (member) =>
      member.userId === userId && member.geoParticipating && member.geoSessionId !== sessionId,
  );

  function handleSwitchChange(participating: boolean): void {
    if (participating && isOnOtherPhone) moveSheet.open();
    else void participation.changeParticipation(participating);
  }

  function moveParticipation(): void {
    moveSheet.props.onClose();
    void participation.changeParticipation(true);
  }

  return (
    <>
      <SurfacePanel>
        <SwitchRow
          label={t('geolocation.participation.label')}
          subtitle={isOnOtherPhone ? t('geolocation.participation.otherPhone') : undefined}
          value={participation.isParticipating}
          onChange={handleSwitchChange}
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
      <ConfirmSheet
        {...moveSheet.props}
        title={t('geolocation.participation.moveTitle')}
        message={t('geolocation.participation.moveMessage', { home: home.name })}
        confirmLabel={t('geolocation.participation.moveConfirm')}
        cancelLabel={t('geolocation.participation.moveCancel')}
        onConfirm={moveParticipation}
        {...connectionBlock}
      />
    </>
  );
}
