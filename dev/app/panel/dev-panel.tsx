import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSessionState } from '@/data/hooks/use-session';
import { Chip, ChipRow } from '@/ui/chip';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { HealthSystemScreens } from '../health/system-screens';
import { SECTIONS } from './sections';

/** Labelled while signed out, where a newcomer needs it, and afterwards a sliver in the gutter. */
function Handle({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  const isSignedOut = useSessionState(({ status }) => status === 'signedOut');
  return (
    <Pressable role="button" aria-label="Dev panel" onPress={onPress} style={styles.handle}>
      <View style={[styles.tab, { backgroundColor: colors.hairline }]}>
        {isSignedOut && (
          <View style={styles.label}>
            <Text variant="captionStrong">Dev panel</Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

export function DevPanel(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [shown, setShown] = useState(SECTIONS[0]);
  const close = (): void => setOpen(false);
  return (
    <>
      <Handle onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title="Development" onClose={close}>
        <ChipRow wrap>
          {SECTIONS.map((section) => (
            <Chip
              key={section.title}
              label={section.title}
              selected={section === shown}
              onPress={() => setShown(section)}
            />
          ))}
        </ChipRow>
        {shown && <shown.Body close={close} />}
      </Sheet>
      <HealthSystemScreens />
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 110, right: 0, paddingLeft: 12 },
  tab: {
    minWidth: 7,
    height: 44,
    justifyContent: 'center',
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
  },
  label: { paddingHorizontal: 12 },
});
