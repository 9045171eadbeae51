import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { GAP, RADIUS } from './tokens';
import { Touchable } from './touchable';
import { useLayout } from './use-layout';

export interface RowProps {
  title: string;
  /** Cuts a long title short, where its whole is a tap away. */
  titleLines?: number;
  subtitle?: string;
  icon?: IconName;
  /** A picture in the icon's place. Either gives way to very large text. */
  leading?: ReactNode;
  /** Something to read: a value, a pill. */
  trailing?: ReactNode;
  /** A control of its own, kept outside the pressable part. */
  action?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  destructive?: boolean;
  /** Its detail is open beside the list. */
  selected?: boolean;
  /** What a screen reader says for a pressable row, where its text would not do. */
  label?: string;
}

/** With less room than this for the words, `trailing` or `action` moves beneath them. */
const MIN_WORDS_WIDTH = 80;
const PADDING = 15;

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, icon, leading, trailing, action, onPress, chevron, destructive } = props;
  const { fontScale, isCramped } = useLayout();
  const leastWidth = { flexBasis: MIN_WORDS_WIDTH * fontScale };
  const picture = icon ? (
    <IconTile name={icon} tone={destructive ? 'worse' : 'neutral'} />
  ) : (
    leading
  );
  const content = (
    <>
      {!isCramped && picture}
      <Inline wrap style={styles.middle}>
        <Stack gap={1} style={[styles.words, leastWidth]}>
          <Text
            variant="strong"
            color={destructive ? 'worse' : 'ink'}
            numberOfLines={props.titleLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Inline>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <Inline wrap style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={props.label}
          chosen={props.selected}
          onPress={onPress}
          style={[styles.content, leastWidth]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.content, leastWidth]}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Inline>
  );
}

interface RowCardProps extends RowProps {
  children?: ReactNode;
}

export function RowCard({ children, ...row }: RowCardProps): ReactNode {
  const { ink } = useColors();
  return (
    <Card label={row.title} style={[styles.card, row.selected && { borderColor: ink }]}>
      <Row {...row} />
      {Children.toArray(children).length > 0 && <Stack style={styles.below}>{children}</Stack>}
    </Card>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: PADDING, rowGap: 0 },
  action: { paddingVertical: 6 },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 56,
    paddingVertical: 12,
    // Keeps a keyboard's focus ring clear of the icon.
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
  middle: { flex: 1, justifyContent: 'flex-end', rowGap: 2, columnGap: 8 },
  words: { flexGrow: 1, flexShrink: 1 },
  card: { padding: 0, gap: 0 },
  below: { paddingHorizontal: PADDING, paddingBottom: PADDING },
});
