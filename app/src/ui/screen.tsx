import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_GAP } from './split-view';
import { Stack } from './stack';
import { useColors } from './theme';
import { GAP, GUTTER } from './tokens';
import { useLayout } from './use-layout';

const MAX_WIDTHS = { form: 480, regular: 720, wide: 1200 };

interface Props {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Takes half of a tablet, with the screen centred beside it. */
  aside?: ReactNode;
  /** Turn off for a screen that brings its own list. */
  scroll?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  aside,
  scroll = true,
  width = 'regular',
  onRefresh,
  refreshing = false,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const [isScrolled, setScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const hasAside = isWide && Boolean(aside);
  const hasOverflow = scroll && Math.round(contentHeight) > Math.round(viewportHeight);
  const hasColumns = isWide && width === 'wide';
  const headerScrolls = isShort && isTab && scroll;
  // At the foot of a tablet, a button would be stranded far from its form.
  const hugsContent = hasAside || (isWide && !hasColumns && Boolean(footer));
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  // The tab bar or the rail already covers the inset on its own edge.
  const safeArea = {
    paddingTop: insets.top + (isWide && !isShort ? GAP : 0),
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };

  const top = header ? (
    <View style={[styles.edge, { borderColor: isScrolled ? colors.hairline : colors.canvas }]}>
      <View style={[styles.column, styles.header, isShort && styles.tight]}>{header}</View>
    </View>
  ) : null;
  const refresh = onRefresh && (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.muted} />
  );

  return (
    <View role="main" style={[styles.frame, safeArea, { backgroundColor: colors.canvas }]}>
      {hasAside && <View style={styles.aside}>{aside}</View>}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!headerScrolls && top}
        <View style={[styles.fill, hasAside && styles.centred]}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refresh}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={hugsContent && styles.hugging}
              contentContainerStyle={styles.grow}
            >
              {headerScrolls && top}
              <View style={[column, styles.grow, styles.content]}>{children}</View>
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {footer ? (
            <View
              style={[
                styles.footerEdge,
                { borderColor: hasOverflow ? colors.hairline : colors.canvas },
              ]}
            >
              <View style={[column, styles.footer, isShort && styles.tight]}>
                <Stack style={hasColumns && styles.underEndColumn}>{footer}</Stack>
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  hugging: { flexGrow: 0 },
  centred: { justifyContent: 'center' },
  aside: { width: '46%', paddingTop: GAP, paddingBottom: GUTTER, paddingHorizontal: GUTTER },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER, gap: GAP },
  edge: { borderBottomWidth: 1 },
  // As wide on every screen, so that Back, the title and the avatar never move.
  header: { maxWidth: MAX_WIDTHS.wide, paddingTop: 16, paddingBottom: 11 },
  content: { paddingBottom: GUTTER },
  footerEdge: { borderTopWidth: 1 },
  footer: { paddingTop: GAP, paddingBottom: 12 },
  underEndColumn: { marginLeft: '50%', paddingLeft: COLUMN_GAP / 2 },
  tight: { paddingTop: 6, paddingBottom: 6 },
});
