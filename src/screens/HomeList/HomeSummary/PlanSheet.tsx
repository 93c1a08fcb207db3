import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { ACTION_ICONS } from '@/utils/actionAppearance';

const PLAN_NAMES = ['dayProgram', 'keepWarm', 'holidayPause'] as const;

interface PlanSheetProps extends SheetProps {
  hasHoliday: boolean;
  onSelect: (name: (typeof PLAN_NAMES)[number]) => void;
}

export function PlanSheet({ hasHoliday, onSelect, ...sheetProps }: PlanSheetProps): ReactElement {
  const t = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={t('homeList.plan.title')}
      subtitle={t('homeList.plan.message')}
    >
      <SurfacePanel>
        {PLAN_NAMES.map((name) => {
          const disabled = name === 'holidayPause' && !hasHoliday;
          return (
            <ListRow
              key={name}
              icon={ACTION_ICONS[name]}
              title={t(`actions.${name}.title`)}
              subtitle={t(disabled ? 'actions.holidayPause.noHoliday' : `actions.${name}.message`)}
              disabled={disabled}
              onPress={() => {
                sheetProps.onClose();
                onSelect(name);
              }}
            />
          );
        })}
      </SurfacePanel>
    </BottomSheet>
  );
}
