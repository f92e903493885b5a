import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { type ActiveSession, getStep } from '../../domain/timer/session';
import { translateStepName } from '../../i18n/labels';
import { LETTER_WIDTH_EM, LINE_HEIGHT_RATIO, RunText } from './RunText';
import { useRunLayout } from './useRunLayout';

interface StepHeadingProps {
  session: ActiveSession;
  isLocked: boolean;
  onOpenNote: (note: { title: string; message: string }) => void;
}

/** The step's name, and the first line of its note. */
export function StepHeading({
  session: { plan, progress },
  isLocked,
  onOpenNote,
}: StepHeadingProps) {
  const { t } = useTranslation();
  const { contentWidth, isCompact, scaleText } = useRunLayout();
  const { name, note } = getStep(plan, progress.stepIndex);
  const title = translateStepName(t, name);
  const nameSize = scaleText(isCompact ? 21 : 26);
  const noteSize = scaleText(13);
  const hasNotes = plan.steps.some(step => step.note);
  const height = Math.ceil(
    (nameSize + (hasNotes ? noteSize : 0)) * LINE_HEIGHT_RATIO,
  );

  const heading = (
    <RunText
      role="heading"
      size={Math.min(nameSize, contentWidth / (title.length * LETTER_WIDTH_EM))}
      style={styles.text}
    >
      {title}
    </RunText>
  );
  if (!note) {
    return <View style={[styles.slot, { height }]}>{heading}</View>;
  }
  return (
    <Touchable
      disabled={isLocked}
      style={[styles.slot, { height }]}
      onPress={() => onOpenNote({ title, message: note })}
    >
      {heading}
      <RunText size={noteSize} weight="regular" style={styles.text}>
        {note}
      </RunText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  text: { textAlign: 'center' },
});
