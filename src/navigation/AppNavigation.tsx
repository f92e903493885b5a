import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { ToastHost } from '../components/overlays/toast';
import { DarkroomThemeProvider } from '../components/ThemeProviders';
import { useAppSelector } from '../hooks/useAppStore';
import { useEnvironment } from '../hooks/useEnvironment';
import { selectTimerSession } from '../redux/slices/timerSlice';
import { SignInSheet } from '../screens/Account/SignInSheet';
import { useTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';
import { useIncomingLinks } from './useIncomingLinks';

const RUN_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Run' }] };

/** The navigators, and the layers that are drawn above every screen. */
export function AppNavigation() {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const hasSession = useAppSelector(
    state => selectTimerSession(state) !== null,
  );
  // A relaunch opens Run at once: a bright screen must not show first.
  const [initialState] = useState(hasSession ? RUN_STATE : undefined);
  // Undefined until the navigator is ready.
  const [isRunShown, setIsRunShown] = useState<boolean>();
  const trackRoute = () =>
    setIsRunShown(navigationRef.getCurrentRoute()?.name === 'Run');
  useIncomingLinks(navigationRef, isRunShown ?? true);

  const { systemBars } = useEnvironment().services;
  useEffect(() => systemBars.setScheme(scheme), [systemBars, scheme]);

  // The native stack shows this colour until its first screen is attached.
  const background = (isRunShown ?? hasSession) ? 'black' : colors.background;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background },
    }),
    [background, scheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={navigationTheme}
      onReady={trackRoute}
      onStateChange={trackRoute}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
      <SignInSheet isSuspended={isRunShown ?? hasSession} />
      {isRunShown ? (
        <DarkroomThemeProvider>
          <ToastHost />
        </DarkroomThemeProvider>
      ) : (
        <ToastHost />
      )}
    </NavigationContainer>
  );
}
