import { createContext, useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { getServices } from '@/services/services';

type PickerRequest = Omit<DateTimePickerProps, 'visible' | 'onClose'>;
type OpenPicker = (request: PickerRequest) => void;

/** Opens the picker of the enclosing sheet. It is null outside a sheet. */
export const OpenSheetPickerContext = createContext<OpenPicker | null>(null);

interface PickerHost {
  /** The element to render. */
  picker: ReactElement | null;
  isPickerOpen: boolean;
  openPicker: OpenPicker;
  closePicker: () => void;
}

function ServicePicker(props: DateTimePickerProps): ReactElement {
  const { DateTimePicker } = getServices();
  return <DateTimePicker {...props} />;
}

export function useDateTimePicker(): PickerHost {
  // The request outlives `isPickerOpen`, for the closing animation.
  const [request, setRequest] = useState<PickerRequest | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  function openPicker(newRequest: PickerRequest): void {
    setRequest(newRequest);
    setIsPickerOpen(true);
  }

  function confirmValue(value: Date): void {
    closePicker();
    request?.onConfirm(value);
  }

  const picker = request && (
    <ServicePicker
      {...request}
      visible={isPickerOpen}
      onConfirm={confirmValue}
      onClose={closePicker}
    />
  );
  return { picker, isPickerOpen, openPicker, closePicker };
}
