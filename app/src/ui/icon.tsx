import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type ColorRole, type Tone } from './palette';
import { useColors } from './theme';

type FeatherName = keyof typeof Feather.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Feather has no sports or food, so those come from Material Community Icons. */
export type IconName = FeatherName | `mci:${MaterialName}`;

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 18, color = 'ink' }: IconProps): ReactNode {
  const look = { size, color: useColors()[color], 'aria-hidden': true };
  const [, materialName] = name.split(':');
  return materialName ? (
    <MaterialCommunityIcons name={materialName as MaterialName} {...look} />
  ) : (
    <Feather name={name as FeatherName} {...look} />
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'neutral', size = 40 }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].fill];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.45)} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
