import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { DarkroomThemeProvider } from '../../components/ThemeProviders';
import { isActiveSession, summarizeSession } from '../../domain/timer/session';
import { useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { selectIsActive } from '../../redux/slices/appSlice';
import { selectSession } from '../../redux/slices/timerSlice';
import { ActiveRun } from './ActiveRun';
import { Done } from './Done';

/** Android shows the bars again on every return to the app. */
function useHiddenSystemBars(): void {
  const { systemBars } = useEnvironment().services;
  const isAppActive = useAppSelector(selectIsActive);
  useFocusEffect(
    useCallback(() => {
      if (isAppActive) {
        systemBars.setHidden(true);
      }
    }, [systemBars, isAppActive]),
  );
  useFocusEffect(
    useCallback(() => () => systemBars.setHidden(false), [systemBars]),
  );
}

export function RunScreen() {
  const session = useAppSelector(selectSession);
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
