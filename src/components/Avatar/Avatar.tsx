import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';

import { styles } from './Avatar.styles';

type AvatarProps = { name: string } | { icon: LucideIcon };

export function Avatar(props: AvatarProps) {
  return (
    <View aria-hidden style={styles.circle}>
      {'icon' in props ? (
        <AppIcon icon={props.icon} size={18} />
      ) : (
        <AppText weight="bold" allowFontScaling={false}>
          {[...props.name][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}
