import { create } from 'zustand';

interface PushState {
  /** True if permission was refused or the latest registration failed. */
  isUnavailable: boolean;
  /** True if the server has no push credentials for this build, so that it sends alerts by e-mail. */
  isUnsupportedByServer: boolean;
}

export const usePushStore = create<PushState>()(() => ({
  isUnavailable: false,
  isUnsupportedByServer: false,
}));
