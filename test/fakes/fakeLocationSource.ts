import type { Coordinate } from '@/models/geo';
import { PARIS_CENTER } from '@/services/geo/distance';
import type { LocationSource } from '@/services/location/LocationSource';

/** Tests set the public fields to describe the device, and read the counters. */
export class FakeLocationSource implements LocationSource {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResponse: 'granted' | 'denied' = 'granted';
  areServicesEnabled = true;
  permissionRequestCount = 0;
  openedSettings: ('app' | 'services')[] = [];

  private position: Coordinate | null = PARIS_CENTER;
  private readonly listeners = new Set<(position: Coordinate) => void>();

  get watchCount(): number {
    return this.listeners.size;
  }

  /** With a null `position`, `getPosition` never resolves. */
  setPosition(position: Coordinate | null): void {
    this.position = position;
    if (position) this.listeners.forEach((listener) => listener(position));
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.hasPermission();
  }

  async hasServicesEnabled(): Promise<boolean> {
    return this.areServicesEnabled;
  }

  getPosition(): Promise<Coordinate> {
    return new Promise((resolve) => {
      if (this.position) resolve(this.position);
    });
  }

  async watchPosition(listener: (position: Coordinate) => void): Promise<() => void> {
    this.listeners.add(listener);
    if (this.position) listener(this.position);
    return () => void this.listeners.delete(listener);
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openServicesSettings(): Promise<void> {
    this.openedSettings.push('services');
  }
}
