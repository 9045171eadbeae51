import type { Settings } from '@dawnline/core/records/settings';
import type { ComponentType } from 'react';
import type { DataServices } from './data/data-services';
import type { Reminders } from './features/briefing/reminders';
import type { Billing } from './features/premium/billing';
import type { Sharing } from './features/settings/export/sharing';
import type { GlanceSurface } from './glance/snapshot';
import type { HealthSource } from './health/source';
import type { PhotoFiles } from './photos/photo-files';

/** Everything outside the app's own code. An entry point hands these to `start`. */
export interface Services extends DataServices {
  health: HealthSource;
  photoFiles: PhotoFiles;
  reminders: Reminders;
  glanceSurfaces: GlanceSurface[];
  /** Opens Dawnline's page in the system's settings. */
  openSettings: () => Promise<void>;
  /** For what the system draws over the app: the keyboard, its sheets and its bars. */
  setAppearance: (appearance: Settings['appearance']) => void;
  /** Null in a build that cannot take purchases. */
  billing: Billing | null;
  sharing: Sharing;
  /** Drawn above every screen, inside the providers. */
  Overlay?: ComponentType;
}
