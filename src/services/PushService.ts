import type { PushAppIds } from '@/api/generated';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  /** The server's payload, not yet validated. */
  data: unknown;
  /** True if the user tapped the notification, false if it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  /** Whether a server that holds the push credentials for `pushAppIds` can reach this build. */
  canReceiveFrom(pushAppIds: PushAppIds): boolean;
  /** Asks for permission if necessary. Resolves to null if it is refused or registration fails. */
  register(): Promise<PushRegistration | null>;
  /** Opens the app's page in the phone's settings, where notifications can be allowed. */
  openSettings(): Promise<void>;
  /** `handler` also receives the tap that launched the app. Returns a function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
