import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, Fragment, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkroomThemeProvider } from '../../components/ThemeProviders';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTimerSession } from '../../redux/slices/timerSlice';
import { FailureScreen } from './FailureScreen';

function RenderFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const hasSession = useAppSelector(
    state => selectTimerSession(state) !== null,
  );
  const ThemeProvider = hasSession ? DarkroomThemeProvider : Fragment;
  return (
    <ThemeProvider>
      <FailureScreen
        icon={CircleAlert}
        title={t('common.renderFailure.title')}
        message={t('common.renderFailure.message')}
        onRetry={onRetry}
      />
    </ThemeProvider>
  );
}

/** An uncaught render error would end the app, and with it the timer's cues. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderFailure onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
