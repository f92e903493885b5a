import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Film from 'lucide-react-native/icons/film';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { StorageNotices } from '../components/StorageNotices';
import { Touchable } from '../components/Touchable';
import { RunBar } from '../screens/Run/RunBar';
import { RADII, SHADOWS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { TabBarFade } from './TabBarFade';

const TABS = [
  { name: 'Library', icon: Film },
  { name: 'Community', icon: Users },
  { name: 'Timer', icon: Timer },
  { name: 'Settings', icon: Settings },
] as const;

/** The floating tabs, with the notices and the run in progress above them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={styles.container}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <TabBarFade />
      <StorageNotices />
      <RunBar />
      <View
        role="tablist"
        style={[styles.bar, { marginBottom: Math.max(insets.bottom, 12) }]}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accentText' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant="tag"
                color={color}
                numberOfLines={1}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      paddingHorizontal: 15,
      bottom: 0,
      gap: 8,
      pointerEvents: 'box-none',
    },
    bar: {
      height: 70,
      flexDirection: 'row',
      paddingHorizontal: 10,
      borderRadius: RADII.pill,
      borderWidth: scheme === 'dark' ? 1 : 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.floating,
    },
    tab: {
      flexGrow: 1,
      minWidth: 56,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
    },
    // As in both platforms' own tab bars, labels ignore the font scale.
    label: { fontSize: 11, lineHeight: 15 },
  }),
);
