import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { Avatar } from '@/components/Avatar/Avatar';
import { ListRow } from '@/components/ListRow/ListRow';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';

interface AffectedHomesProps {
  title: string;
  effect: string;
  homes: Home[];
}

export function AffectedHomes({ title, effect, homes }: AffectedHomesProps): ReactElement | null {
  if (homes.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <SurfacePanel>
        {homes.map(({ id, name }) => (
          <ListRow key={id} leading={<Avatar icon={House} />} title={name} subtitle={effect} />
        ))}
      </SurfacePanel>
    </>
  );
}
