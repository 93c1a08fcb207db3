import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <SurfacePanel role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            checked={option.value === value}
            onPress={() => {
              onSelect(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </SurfacePanel>
    </BottomSheet>
  );
}
