import { useState } from 'react';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

interface SheetState {
  /** Changes on each `open`. As the sheet's React key, it discards the previous input. */
  key: number;
  props: SheetProps;
  open: () => void;
}

export function useSheetState(): SheetState {
  const [openCount, setOpenCount] = useState(0);
  const [visible, setVisible] = useState(false);

  return {
    key: openCount,
    props: { visible, onClose: () => setVisible(false) },
    open: () => {
      setOpenCount(openCount + 1);
      setVisible(true);
    },
  };
}
