import { useState } from 'react';

import { ListRow } from '@/components/ListRow/ListRow';
import { OptionSheet } from '@/components/OptionSheet/OptionSheet';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl/SegmentedControl';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { languageNames, languages } from '@/localization/languages';
import { setPreferences, usePreferenceStore } from '@/localization/usePreferenceStore';
import { useTranslation } from '@/localization/useTranslation';

export function DisplayPreferences() {
  const t = useTranslation();
  const { scale } = useFormatters();
  const { hourCycle, language, phone, showsSecondScale = true } = usePreferenceStore();
  return (
    <>
      <SectionTitle title={t('preferences.title')} />
      <SegmentedControl
        label={t('preferences.temperatureScale')}
        options={[
          { value: 'celsius', label: t('preferences.celsius') },
          { value: 'fahrenheit', label: t('preferences.fahrenheit') },
        ]}
        value={scale}
        onChange={(nextScale) =>
          setPreferences({
            temperatureScale: nextScale === phone.temperatureScale ? undefined : nextScale,
          })
        }
      />
      <SurfacePanel>
        <SwitchRow
          label={t('preferences.secondScale')}
          value={showsSecondScale}
          onChange={(value) => setPreferences({ showsSecondScale: value })}
        />
        <PreferenceRow
          title={t('preferences.clock')}
          options={[
            { value: 24, label: t('preferences.twentyFourHour') },
            { value: 12, label: t('preferences.twelveHour') },
          ]}
          value={hourCycle}
          onSelect={(value) => setPreferences({ hourCycle: value })}
        />
        <PreferenceRow
          title={t('preferences.language')}
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={language}
          onSelect={(value) => setPreferences({ language: value })}
        />
      </SurfacePanel>
    </>
  );
}

interface PreferenceRowProps<Value> {
  title: string;
  options: { value: NoInfer<Value>; label: string }[];
  /** Undefined is "Automatic". */
  value: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function PreferenceRow<Value>({ title, options, value, onSelect }: PreferenceRowProps<Value>) {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const automaticOption = {
    value: undefined,
    label: t('preferences.automatic'),
    description: t('preferences.automaticDescription'),
  };
  const selectedOption = options.find((option) => option.value === value) ?? automaticOption;
  return (
    <>
      <ListRow title={title} value={selectedOption.label} onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        visible={isSheetOpen}
        title={title}
        options={[automaticOption, ...options]}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
