import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconComponent } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { formatDuration } from '../../domain/duration';
import {
  getInstruction,
  getStepRemainingSeconds,
} from '../../domain/timer/instruction';
import {
  type ActiveSession,
  getStep,
  isActiveSession,
} from '../../domain/timer/session';
import { useAppSelector } from '../../hooks/useAppStore';
import { translateStepName } from '../../i18n/labels';
import { selectTimerSession } from '../../redux/slices/timerSlice';
import { BUTTON_HEIGHT, RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { describeInstruction } from './describeInstruction';
import { useTickingTime } from './useTickingTime';

interface BarProps {
  icon: IconComponent;
  title: string;
  detail: string;
  time?: string;
}

function Bar({ icon, title, detail, time }: BarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('run.open', { status: title })}
      style={styles.bar}
      onPress={() => navigation.navigate('Run')}
    >
      <Icon icon={icon} color="onAccent" />
      <View style={styles.texts}>
        <AppText
          color="onAccent"
          variant="label"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          color="onAccent"
          variant="caption"
          numberOfLines={1}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </View>
      {time !== undefined && (
        <AppText color="onAccent" variant="heading">
          {time}
        </AppText>
      )}
      <Icon icon={ChevronUp} color="onAccent" />
    </Touchable>
  );
}

function ActiveBar({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  const { plan, progress } = session;
  const nowMs = useTickingTime(progress);
  const instruction = getInstruction(session, nowMs);
  const { headline, value } = describeInstruction(t, session, instruction);
  return (
    <Bar
      icon={progress.state === 'paused' ? Pause : Timer}
      title={translateStepName(t, getStep(plan, progress.stepIndex).name)}
      detail={value === undefined ? headline : `${headline} ${value}`}
      time={formatDuration(getStepRemainingSeconds(session, nowMs))}
    />
  );
}

/** Leads from the tabs back to the run in progress, or to its Done screen. */
export function RunBar() {
  const { t } = useTranslation();
  const session = useAppSelector(selectTimerSession);
  if (session === null) {
    return null;
  }
  if (isActiveSession(session)) {
    return <ActiveBar session={session} />;
  }
  return (
    <Bar
      icon={CircleCheck}
      title={t('common.done')}
      detail={formatCombinationTitle(session.plan)}
    />
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    bar: {
      height: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 18,
      paddingRight: 14,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
      boxShadow: SHADOWS.floating,
    },
    texts: { flex: 1 },
    // Like the tabs below it, the bar keeps its height at any font scale.
    title: { fontSize: 16, lineHeight: 21 },
    detail: { fontSize: 13, lineHeight: 17 },
  }),
);
