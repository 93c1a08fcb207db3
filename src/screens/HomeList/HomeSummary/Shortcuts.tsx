import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/localization/useTranslation';
import { ACTION_ICONS } from '@/utils/actionAppearance';

import { styles } from './HomeSummary.styles';
import { ShortcutButton } from './ShortcutButton';

export type ShortcutName = 'out' | 'boost' | 'holiday' | 'frostOnly';

interface ShortcutsProps {
  onSelect: (name: ShortcutName) => void;
  onPlan: () => void;
}

/** Memoized, because the summary around it renders on each live update. */
export const Shortcuts = memo(function Shortcuts({
  onSelect,
  onPlan,
}: ShortcutsProps): ReactElement {
  const t = useTranslation();

  function renderShortcut(name: ShortcutName): ReactElement {
    return (
      <ShortcutButton
        icon={ACTION_ICONS[name]}
        label={t(`actions.names.${name}`)}
        onPress={() => onSelect(name)}
      />
    );
  }

  return (
    <View style={styles.shortcuts}>
      {renderShortcut('out')}
      {renderShortcut('boost')}
      {renderShortcut('holiday')}
      <ShortcutButton
        icon={ACTION_ICONS.dayProgram}
        label={t('homeList.plan.title')}
        onPress={onPlan}
      />
      {renderShortcut('frostOnly')}
    </View>
  );
});
