import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { getInstruction } from '../../domain/timer/instruction';
import { type ActiveSession, getStep } from '../../domain/timer/session';
import { translateStepName } from '../../i18n/labels';
import { describeInstruction } from './describeInstruction';
import { DialCaption } from './DialCaption';
import { DialRing } from './DialRing';
import { Flashing } from './Flashing';
import { RunText } from './RunText';
import { useAnnouncement } from './useAnnouncement';
import { useRunLayout } from './useRunLayout';
import { useTickingTime } from './useTickingTime';

const MAX_SIZE = 244;
/** A smaller ring holds only the countdown, with the caption beside it. */
const MIN_CAPTIONED_SIZE = 200;
const MAX_SMALL_SIZE = 124;
const MIN_SIZE = 56;
const SIDE_GAP = 12;

/** Gives the one instruction that applies now, in the space that is left. */
export function Dial({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  const { contentWidth, gap, scaleText } = useRunLayout();
  const [areaHeight, setAreaHeight] = useState(MAX_SIZE);
  const { plan, progress } = session;
  const instruction = getInstruction(session, useTickingTime(progress));
  const { value, ...caption } = describeInstruction(t, session, instruction);

  const stepName = translateStepName(t, getStep(plan, progress.stepIndex).name);
  // The countdown is not spoken, and "Agitate in" is incomplete without it.
  const isResting = instruction.kind === 'rest' && progress.state !== 'paused';
  const spokenHeadline = isResting ? t('run.dial.rest') : caption.headline;
  useAnnouncement(
    [stepName, caption.before, spokenHeadline, caption.after]
      .filter(Boolean)
      .join('. '),
  );

  const { kind } = instruction;
  const isPaused = progress.state === 'paused';
  const isAgitating = !isPaused && (kind === 'agitate' || kind === 'invert');
  const isChangingBath =
    !isPaused && (kind === 'pour' || kind === 'wait' || kind === 'drain');

  const availableSize = Math.max(areaHeight - gap, MIN_SIZE);
  const isCaptionInside = availableSize >= MIN_CAPTIONED_SIZE;
  const size = Math.min(
    availableSize,
    isCaptionInside ? MAX_SIZE : MAX_SMALL_SIZE,
  );
  const captionBox = isCaptionInside
    ? { width: size * 0.68, height: size * 0.38 }
    : { width: contentWidth - size - SIDE_GAP, height: availableSize };
  const captionElement = (
    <DialCaption
      {...caption}
      {...captionBox}
      isProminent={isAgitating}
      maxScale={scaleText(isCaptionInside ? size / 225 : 1.1)}
    />
  );
  const shownCaption = isAgitating ? (
    <Flashing progress={progress}>{captionElement}</Flashing>
  ) : (
    captionElement
  );

  // A digit is 0.6 em wide, and the value may span 0.72 of the ring.
  const valueSize = Math.min(
    size * (isCaptionInside ? (isChangingBath ? 0.19 : 0.27) : 0.42),
    (size * 1.2) / (value?.length ?? 1),
  );
  const idleIcon = kind === 'rotate' ? RefreshCw : Hourglass;

  return (
    <View
      style={styles.area}
      onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
    >
      <View accessible style={[styles.dial, !isCaptionInside && styles.row]}>
        {!isCaptionInside && shownCaption}
        <DialRing
          size={size}
          fraction={'fraction' in instruction ? instruction.fraction : 1}
          isThick={isAgitating || isChangingBath}
          isFilled={isAgitating}
        >
          {isCaptionInside && shownCaption}
          {value === undefined ? (
            <View style={isCaptionInside && styles.icon}>
              <Icon
                icon={isPaused ? Pause : idleIcon}
                size={size * (isCaptionInside ? 0.2 : 0.36)}
                isFilled={isPaused}
              />
            </View>
          ) : (
            <RunText size={valueSize} weight="bold">
              {value}
            </RunText>
          )}
        </DialRing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  dial: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', gap: SIDE_GAP },
  icon: { marginTop: 12 },
});
