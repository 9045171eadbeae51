import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK, LIGHT } from './palette';
import { PaletteContext } from './theme';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** On an iPhone the default is portrait only, which would rotate a landscape screen. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** Holds the focus and answers Back and Escape. Its children mount each time it opens. */
export function SystemModal({ visible, label, onClose, children }: Props): ReactNode {
  const { dark, animation } = useTheme();
  // The screen's colours, also when it opens from inside a hero card.
  const colors = dark ? DARK : LIGHT;
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation.scale === 0 ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <PaletteContext value={colors}>{children}</PaletteContext>
    </Modal>
  );
}
