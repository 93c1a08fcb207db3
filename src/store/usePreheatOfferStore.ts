import { create } from 'zustand';

/** The thermostat that this phone has just added. It is not stored, so the offer is made once. */
export const usePreheatOfferStore = create<{ thermostatId: string | null }>(() => ({
  thermostatId: null,
}));

export function offerPreheat(thermostatId: string): void {
  usePreheatOfferStore.setState({ thermostatId });
}

export function dismissPreheatOffer(): void {
  usePreheatOfferStore.setState({ thermostatId: null });
}
