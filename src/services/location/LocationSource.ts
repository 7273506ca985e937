import type { Coordinate } from '@/models/geo';

export interface LocationSource {
  /** Reads the foreground permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** False when location is switched off for the whole device. */
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout: stays pending for as long as there is no fix. */
  getPosition(): Promise<Coordinate>;
  /** Requires the permission. Resolves to the function that stops the watch. */
  watchPosition(listener: (position: Coordinate) => void): Promise<() => void>;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the closest page to the device-wide location switch that the platform exposes. */
  openServicesSettings(): Promise<void>;
}
