import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkroomThemeProvider } from '../../components/ThemeProviders';
import { isActiveSession, summarizeSession } from '../../domain/timer/session';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { selectIsActive } from '../../redux/slices/appSlice';
import { selectTimerSession } from '../../redux/slices/timerSlice';
import { ActiveRun } from './ActiveRun';
import { Done } from './Done';

/**
 * Android may show the bars again on a return to the app, and its navigation
 * bar library skips a call that repeats the previous one.
 */
function useHiddenSystemBars(): void {
  const { systemBars } = useEnvironment().services;
  const isAppActive = useAppSelector(selectIsActive);
  useFocusEffect(
    useCallback(() => {
      if (!isAppActive) {
        return;
      }
      systemBars.setHidden(true);
      return () => systemBars.setHidden(false);
    }, [systemBars, isAppActive]),
  );
}

export function RunScreen() {
  const session = useAppSelector(selectTimerSession);
  const finishedRun = session && summarizeSession(session);
  useHiddenSystemBars();
  return (
    <DarkroomThemeProvider>
      <View style={styles.screen}>
        {isActiveSession(session) && (
          <ActiveRun key={session.id} session={session} />
        )}
        {finishedRun && (
          <Done
            run={finishedRun}
            note={session.note}
            canUndo={session.undo !== null}
          />
        )}
      </View>
    </DarkroomThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
