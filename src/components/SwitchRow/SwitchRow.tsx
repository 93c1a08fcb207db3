import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ListRow/ListRow';
import { ToggleSwitch } from '@/components/ToggleSwitch/ToggleSwitch';

type SwitchRowProps = ComponentProps<typeof ToggleSwitch> & { subtitle?: string };

export function SwitchRow({ subtitle, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={switchProps.label}
      subtitle={subtitle}
      trailing={<ToggleSwitch {...switchProps} />}
    />
  );
}
