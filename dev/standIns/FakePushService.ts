import type { PushMessage, PushRegistration, PushService } from '@/services/PushService';

/** Delivers push messages on demand. */
export class FakePushService implements PushService {
  /** What `register` resolves to. Set it to null for a refused or failed registration. */
  registration: PushRegistration | null = {
    token: `fake-${Math.random().toString(36).slice(2)}`,
    platform: 'ios',
  };
  /** Set it to false for a server that has no push credentials for this build. */
  isServerSupported = true;
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private launchTap: PushMessage | null = null;

  deliverMessage(data: unknown): void {
    this.handlers.forEach((handler) => handler({ data, wasTapped: false }));
  }

  /** With no subscriber yet, the tap is the one that launches the app. */
  tapNotification(data: unknown): void {
    const message = { data, wasTapped: true };
    if (this.handlers.size === 0) this.launchTap = message;
    this.handlers.forEach((handler) => handler(message));
  }

  canReceiveFrom(): boolean {
    return this.isServerSupported;
  }

  register(): Promise<PushRegistration | null> {
    return Promise.resolve(this.registration);
  }

  openSettings(): Promise<void> {
    return Promise.resolve();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    if (this.launchTap) handler(this.launchTap);
    this.launchTap = null;
    return () => void this.handlers.delete(handler);
  }
}
