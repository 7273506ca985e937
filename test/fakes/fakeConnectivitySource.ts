import type { ConnectivitySource } from '@/services/connectivity/ConnectivitySource';

export class FakeConnectivitySource implements ConnectivitySource {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  watchConnection(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }
}
