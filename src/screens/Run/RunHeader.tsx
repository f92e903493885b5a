import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { formatDeveloper } from '../../domain/combinationLabels';
import { type ActiveSession, getStep } from '../../domain/timer/session';
import { useFormatters } from '../../hooks/useFormatters';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { RunText } from './RunText';
import { MIN_CONTROL_HEIGHT, useRunLayout } from './useRunLayout';
import { useTimerCommand } from './useTimerCommand';
import type { TouchLock } from './useTouchLock';

interface RunHeaderProps {
  session: ActiveSession;
  touchLock: TouchLock;
  onEnd: () => void;
}

/** Undo takes the title's place, far from the controls that it reverts. */
export function RunHeader({ session, touchLock, onEnd }: RunHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const sendCommand = useTimerCommand();
  const { formatTemperatureRange } = useFormatters();
  const { scaleText } = useRunLayout();
  const { plan, progress } = session;
  const { isLocked } = touchLock;
  const step = getStep(plan, progress.stepIndex);
  const temperature = formatTemperatureRange(
    step.tempC ?? plan.tempC,
    step.tempCMax,
  );

  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        style={styles.button}
        icon={ChevronDown}
        label={t('run.minimise')}
        disabled={isLocked}
        onPress={navigation.goBack}
      />
      {session.undo && !isLocked ? (
        <Touchable style={styles.undo} onPress={() => sendCommand('undo')}>
          <Icon icon={Undo2} size={20} />
          <RunText size={scaleText(16)}>{t('common.undo')}</RunText>
        </Touchable>
      ) : (
        <View accessible style={styles.title}>
          <RunText size={scaleText(14)}>{plan.film}</RunText>
          <View style={styles.subtitle}>
            <RunText
              size={scaleText(13)}
              weight="regular"
              style={styles.shrink}
            >
              {formatDeveloper(plan)}
            </RunText>
            <RunText size={scaleText(13)} weight="regular" style={styles.fixed}>
              {`\u00a0· ${temperature}`}
            </RunText>
          </View>
        </View>
      )}
      {isLocked ? (
        // The key keeps the release of the long press from locking again.
        <IconButton
          key="unlock"
          variant="plain"
          style={styles.button}
          icon={Lock}
          label={t('run.lock.unlock')}
          {...touchLock.unlockProps}
        />
      ) : (
        <IconButton
          variant="plain"
          style={styles.button}
          icon={LockOpen}
          label={t('run.lock.lock')}
          onPress={touchLock.lock}
        />
      )}
      <IconButton
        variant="plain"
        style={styles.button}
        icon={X}
        label={t('run.end.action')}
        disabled={isLocked}
        onPress={onEnd}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    header: {
      height: MIN_CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: -10,
    },
    button: { height: MIN_CONTROL_HEIGHT },
    title: { flex: 1, paddingLeft: 4 },
    subtitle: { flexDirection: 'row' },
    shrink: { flexShrink: 1 },
    fixed: { flexShrink: 0 },
    undo: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      marginHorizontal: 4,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.text,
    },
  }),
);
