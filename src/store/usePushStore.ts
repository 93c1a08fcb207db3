import { create } from 'zustand';

interface PushState {
  /** True if permission was refused or the latest registration failed. */
  isUnavailable: boolean;
}

export const usePushStore = create<PushState>()(() => ({ isUnavailable: false }));
