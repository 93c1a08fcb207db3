import { memo } from 'react';
import { View } from 'react-native';

import type { ActivityEntry } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';
import { layoutSizes } from '@/styles/layoutSizes';

import { getActivityIcon, outcomeIcons } from './activityIcons';
import { describeChange, describeSource } from './describeActivity';

interface ActivityRowProps {
  entry: ActivityEntry;
  timeZone: string;
  showDate: boolean;
}

export const ActivityRow = memo(function ActivityRow({
  entry,
  timeZone,
  showDate,
}: ActivityRowProps) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const accountId = useSessionStore(({ account }) => account?.id);

  const title = describeChange(entry, format, t);
  const sourceAndTime = t('history.activity.sourceAndTime', {
    source: describeSource(entry, accountId, t),
    time: (showDate ? format.formatDateTime : format.formatClockTime)(entry.occurredAt),
  });
  const outcome = t(`history.activity.outcomes.${entry.outcome}`);
  const spokenText = [title, sourceAndTime, outcome].join(t('common.list.separator'));

  return (
    <View accessible role="group" aria-label={spokenText}>
      <ListRow
        leading={<Avatar icon={getActivityIcon(entry)} />}
        title={title}
        subtitle={entry.outcome === 'applied' ? sourceAndTime : `${sourceAndTime}\n${outcome}`}
        trailing={<AppIcon size={layoutSizes.icon.sm} {...outcomeIcons[entry.outcome]} />}
      />
    </View>
  );
});
