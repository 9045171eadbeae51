import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { Mark } from '@/ui/mark';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { FONT, RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useLayout } from '@/ui/use-layout';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sunrise',
  Trends: 'trending-up',
  Workouts: 'activity',
  Log: 'file-text',
  AskAi: 'message-square',
};

interface TabProps {
  name: keyof TabRoutes;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({ name, isFocused, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { inset } = useColors();
  const { isWide, isExtraWide, isShort } = useLayout();
  const color = isFocused ? 'ink' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={[
        styles.tab,
        !isWide && styles.barTab,
        isShort && styles.lowTab,
        isExtraWide && styles.railTab,
        isWide && isFocused && { backgroundColor: inset },
      ]}
    >
      <Icon name={TAB_ICONS[name]} size={isExtraWide ? 18 : 20} color={color} />
      <Text
        variant={isExtraWide ? 'strong' : 'tiny'}
        color={color}
        maxFontSizeMultiplier={1.2}
        style={[
          isExtraWide && { fontFamily: FONT.semibold },
          isFocused && { fontFamily: FONT.bold },
        ]}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** A bar along the bottom of a phone, and a rail down the side of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { surface, hairline } = useColors();
  const { isWide, isExtraWide } = useLayout();
  const frame = isWide
    ? { borderRightWidth: 1, paddingTop: insets.top, paddingLeft: insets.left }
    : {
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };

  const open = (name: string, target: string): void => {
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, undefined, { merge: true });
  };

  return (
    <View role="navigation" style={[frame, { backgroundColor: surface, borderColor: hairline }]}>
      {isWide && (
        <Inline style={styles.brand}>
          <Mark width={42} />
          {isExtraWide && (
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {t('common.appName')}
            </Text>
          )}
        </Inline>
      )}
      <View role="tablist" aria-label={t('tabs.label')} style={isWide ? styles.rail : styles.bar}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            isFocused={index === state.index}
            onPress={() => open(name, key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { paddingHorizontal: 8 },
  brand: { paddingHorizontal: 23, paddingTop: 36, paddingBottom: 24 },
  tab: {
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.tile,
  },
  barTab: { flex: 1 },
  lowTab: { minHeight: 48, gap: 2 },
  railTab: {
    width: 172,
    minHeight: 46,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 11,
    marginHorizontal: 6,
    paddingHorizontal: 14,
  },
});
