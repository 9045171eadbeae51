import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';
import { GAP, GUTTER } from './tokens';
import { useLayout } from './use-layout';

const MAX_WIDTHS = { form: 480, regular: 720, wide: 1200 };

interface Props {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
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
  scroll = true,
  width = 'regular',
  onRefresh,
  refreshing = false,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  // The tab bar or the rail already covers the inset on its own edge.
  const safeArea = {
    paddingTop: insets.top + (isWide ? GAP : 0),
    paddingRight: insets.right,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: isTab && isWide ? 0 : insets.left,
  };

  return (
    <View role="main" style={[styles.fill, safeArea, { backgroundColor: colors.canvas }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={[column, styles.header]}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.muted}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER, gap: GAP },
  header: { paddingTop: 16, paddingBottom: 12 },
  scrolled: { flexGrow: 1, paddingBottom: GUTTER },
  footer: { paddingTop: GAP, paddingBottom: 12 },
});
