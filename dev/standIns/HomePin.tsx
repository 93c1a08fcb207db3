import House from 'lucide-react-native/icons/house';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';

import { styles } from './HomePin.styles';

export function HomePin() {
  return (
    <View style={styles.pin}>
      <AppIcon icon={House} color="textOnSelected" />
    </View>
  );
}
