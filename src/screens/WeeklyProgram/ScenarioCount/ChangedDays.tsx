import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Program } from '@/api/programSchema';
import { AppText } from '@/components/AppText/AppText';
import { BandStrip } from '@/components/DaySummary/DaySummary';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { listReductionChanges } from '../editing/scenarioCount';
import { styles } from './ChangedDays.styles';

/** Shows each day of `program` whose heating would change with four bands, before and after. */
export function ChangedDays({ program }: { program: Program }): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const changes = listReductionChanges(program);
  if (changes.length === 0) return <AppText>{t('program.scenarios.unchanged')}</AppText>;

  return (
    <SurfacePanel role="list">
      {changes.map((change) => (
        <View key={change.weekdays.join()} accessible role="listitem" style={styles.change}>
          <AppText weight="medium">
            {format.formatList(change.weekdays.map((weekday) => format.formatWeekday(weekday)))}
          </AppText>
          <AppText variant="secondary" color="warning">
            {t('program.scenarios.changedFrom', {
              temperature: format.formatDegrees(change.setpointC),
              time: format.formatTimeOfDay(change.start),
            })}
          </AppText>
          {(['before', 'after'] as const).map((version) => (
            <View key={version} style={styles.stripRow}>
              <AppText variant="caption" color="textMuted" style={styles.stripLabel}>
                {t(`program.scenarios.${version}`)}
              </AppText>
              <BandStrip bands={change[version]} />
            </View>
          ))}
        </View>
      ))}
    </SurfacePanel>
  );
}
