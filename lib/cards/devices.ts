import type { BarcodeScan } from '../../domain/cards/scan';
import type { PermissionStatus } from '../reminders/notifications';

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** A camera preview that fills its parent. It needs the camera permission. */
export interface BarcodeScannerProps {
  /** Called at most once for each mount. */
  onScan(scan: BarcodeScan): void;
  /** The camera could not start. */
  onError(): void;
}

/** Both calls are idempotent, and take effect in the order in which they were made. */
export interface ScreenBrightness {
  /** Sets full brightness and keeps the screen from dimming. */
  raise(): Promise<void>;
  restore(): Promise<void>;
}
