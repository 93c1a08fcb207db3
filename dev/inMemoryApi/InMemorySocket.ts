import { EventEmitter } from 'node:events';

/** The part of a socket.io-client `Socket` that the app uses. */
export class InMemorySocket extends EventEmitter {
  /** Whether the app has asked for a connection. */
  active = false;
  connected = false;
  private isAvailable = true;

  connect(): this {
    this.active = true;
    void Promise.resolve().then(() => this.updateConnection());
    return this;
  }

  disconnect(): void {
    this.active = false;
    this.updateConnection();
    this.removeAllListeners();
  }

  onAny(listener: (name: string, payload: unknown) => void): void {
    this.on('liveEvent', listener);
  }

  /** While unavailable the socket is disconnected and events are lost; HTTP still works. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.updateConnection();
  }

  deliverEvent(name: string, payload: unknown): void {
    if (this.connected) this.emit('liveEvent', name, payload);
  }

  private updateConnection(): void {
    const connected = this.active && this.isAvailable;
    if (connected === this.connected) return;
    this.connected = connected;
    this.emit(connected ? 'connect' : 'disconnect');
  }
}
