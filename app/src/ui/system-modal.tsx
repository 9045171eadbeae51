import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK, LIGHT } from './palette';
import { PaletteContext } from './theme';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds the focus and answers Back and Escape. Its children mount each time it opens. */
export function SystemModal({ visible, label, onClose, children }: Props): ReactNode {
  // The screen's colours, also when it opens from inside a hero card.
  const colors = useTheme().dark ? DARK : LIGHT;
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <PaletteContext value={colors}>{children}</PaletteContext>
    </Modal>
  );
}
