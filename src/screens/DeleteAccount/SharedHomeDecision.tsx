import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Home, OwnedHomeDecision } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { getMemberName, listNonOwners } from '@/utils/members';

interface SharedHomeDecisionProps {
  home: Home;
  decision: OwnedHomeDecision | undefined;
  onChange: (decision: OwnedHomeDecision) => void;
}

export function SharedHomeDecision({
  home,
  decision,
  onChange,
}: SharedHomeDecisionProps): ReactElement {
  const t = useTranslation();
  const question = t('account.deletion.sharedHomeQuestion', { home: home.name });

  function getRadioProps(newOwnerId: string | null) {
    return {
      checked: decision?.newOwnerId === newOwnerId,
      onPress: () => onChange({ homeId: home.id, newOwnerId }),
    };
  }

  return (
    <>
      <AppText weight="medium">{question}</AppText>
      <SurfacePanel role="radiogroup" aria-label={question}>
        {listNonOwners(home).map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar name={getMemberName(member)} />}
            title={t('account.deletion.transferTo', { member: getMemberName(member) })}
            subtitle={t('account.deletion.transferEffect')}
            {...getRadioProps(member.userId)}
          />
        ))}
        <ListRow
          destructive
          leading={<Avatar icon={Trash} />}
          title={t('account.deletion.deleteHome')}
          subtitle={t('account.deletion.deleteEffect')}
          {...getRadioProps(null)}
        />
      </SurfacePanel>
    </>
  );
}
