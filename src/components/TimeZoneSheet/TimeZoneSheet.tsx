import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { TextField } from '@/components/TextField/TextField';
import { getPhoneTimeZone } from '@/localization/usePreferenceStore';
import { useTranslation } from '@/localization/useTranslation';
import { formatUtcOffset, getTimeZoneCity, searchTimeZones } from '@/utils/timeZones';

import { styles } from './TimeZoneSheet.styles';

interface TimeZoneSearchProps {
  value: string;
  onSelect: (timeZone: string) => void;
}

interface TimeZoneSheetProps extends TimeZoneSearchProps {
  visible: boolean;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onSelect, ...sheetProps }: TimeZoneSheetProps) {
  const t = useTranslation();

  function selectTimeZone(timeZone: string) {
    onSelect(timeZone);
    sheetProps.onClose();
  }

  return (
    <BottomSheet title={t('common.timeZone')} scrollable={false} {...sheetProps}>
      <TimeZoneSearch value={value} onSelect={selectTimeZone} />
    </BottomSheet>
  );
}

function TimeZoneSearch({ value, onSelect }: TimeZoneSearchProps) {
  const t = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <TextField
        label={t('common.search')}
        placeholder={t('common.search')}
        hideLabel
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <View role="radiogroup" style={styles.results}>
        <FlashList
          data={searchTimeZones(query, [value, getPhoneTimeZone()])}
          keyExtractor={(timeZone) => timeZone}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<AppText color="textMuted">{t('common.noTimeZoneFound')}</AppText>}
          renderItem={({ item: timeZone }) => (
            <ListRow
              title={getTimeZoneCity(timeZone)}
              subtitle={`${timeZone} · ${formatUtcOffset(timeZone)}`}
              checked={timeZone === value}
              onPress={() => onSelect(timeZone)}
            />
          )}
        />
      </View>
    </>
  );
}
