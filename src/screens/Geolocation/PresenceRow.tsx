import { View } from 'react-native';

import type { Home, Member } from '@/api/generated';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { getMemberName } from '@/utils/members';

interface PresenceRowProps {
  home: Home;
  member: Member;
  isViewer: boolean;
}

export function PresenceRow({ home, member, isViewer }: PresenceRowProps) {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const name = isViewer ? t('common.you') : getMemberName(member);
  const presence = home.geoEnabled && member.geoParticipating ? member.presence : 'notCounted';

  function getReportText(): string | undefined {
    if (presence === 'notCounted') return undefined;
    if (!member.presenceAt || !member.presenceReportedAt)
      return t('geolocation.presence.notReported');
    return t('geolocation.presence.reported', {
      time: format.formatNearbyTime(member.presenceAt, now),
      relativeTime: format.formatRelativeTime(member.presenceReportedAt, now),
    });
  }

  return (
    <View accessible>
      <ListRow
        leading={<Avatar name={getMemberName(member)} />}
        title={name}
        subtitle={getReportText()}
        trailing={
          <StatusBadge
            label={t(`geolocation.presence.${presence}`)}
            color={presence === 'home' ? 'success' : 'textMuted'}
          />
        }
      />
    </View>
  );
}
