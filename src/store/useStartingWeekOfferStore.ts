import { create } from 'zustand';

interface StartingWeekOfferState {
  /** The thermostat that this phone has just paired. It stays set while its sheet closes. */
  thermostatId: string | null;
  visible: boolean;
}

export const useStartingWeekOfferStore = create<StartingWeekOfferState>(() => ({
  thermostatId: null,
  visible: false,
}));

export function offerStartingWeek(thermostatId: string): void {
  useStartingWeekOfferStore.setState({ thermostatId, visible: true });
}

export function dismissStartingWeekOffer(): void {
  useStartingWeekOfferStore.setState({ visible: false });
}
