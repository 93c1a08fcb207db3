import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './CheckMark.styles';

/** The visual state of a choice. The control around it carries the role and the state. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <AppIcon icon={Check} size={layoutSizes.icon.sm} />}
    </View>
  );
}
