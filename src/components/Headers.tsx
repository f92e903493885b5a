import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function HeaderFrame({ style, ...props }: ViewProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[useStyles().frame, { paddingTop: top + 12 }, style]}
      {...props}
    />
  );
}

export function BackButton({ variant }: { variant?: 'surface' | 'hero' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, actions }: HeaderProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <HeaderFrame style={[styles.row, styles.wrapping]}>
      <AppText
        role="heading"
        variant="title"
        style={isNarrow && !isLargeText && styles.narrowTitle}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </HeaderFrame>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Replaces the back button, for example with Cancel. */
  leading?: ReactNode;
}

/** The title bar of a pushed screen. */
export function StackHeader({
  title,
  actions,
  leading = <BackButton />,
}: StackHeaderProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <HeaderFrame style={styles.row}>
      {leading}
      <AppText
        role="heading"
        variant={isNarrow ? 'subheading' : 'heading'}
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </HeaderFrame>
  );
}

/** An accent-filled header. Its content uses the `onHero` colour. */
export function HeroHeader({
  style,
  children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <HeaderFrame style={[styles.hero, style]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </HeaderFrame>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    frame: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 10 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    wrapping: { flexWrap: 'wrap', rowGap: 4, columnGap: 8 },
    narrowTitle: { fontSize: 24 },
    stackTitle: { flex: 1 },
    actions: {
      minHeight: MIN_TOUCH_SIZE,
      marginLeft: 'auto',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
    },
    hero: {
      paddingBottom: GUTTER,
      borderBottomLeftRadius: RADII.hero,
      borderBottomRightRadius: RADII.hero,
      backgroundColor: colors.hero,
    },
  }),
);
