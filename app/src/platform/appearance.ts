import type { Settings } from '@dawnline/core/records/settings';
import { Appearance } from 'react-native';

export function setAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
