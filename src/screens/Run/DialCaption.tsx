import { StyleSheet, View } from 'react-native';
import { sum } from '../../domain/numbers';
import type { InstructionText } from './describeInstruction';
import { LETTER_WIDTH_EM, LINE_HEIGHT_RATIO, RunText } from './RunText';

const DETAIL_SIZE = 15;
const HEADLINE_SIZE = 20;
const PROMINENT_SIZE = 30;
/** The mean of the widest translation, BEWEGEN, with its letter spacing. */
const CAPITAL_WIDTH_EM = 0.76;
/** A longer word would become too small, so it may break instead. */
const MAX_UNBROKEN_WORD_LENGTH = 18;
const SHRINK_FACTOR = 0.95;

interface Box {
  width: number;
  height: number;
}

interface Paragraph {
  text: string;
  size: number;
  weight: 'regular' | 'bold';
}

/** Keeps a short second-to-last word on one line with the last word. */
function preventOrphan(text: string): string {
  return text.replace(/( \S{1,4}) (\S{1,9})$/, '$1\u00a0$2');
}

function countLines(text: string, lettersPerLine: number): number {
  let lineCount = 0;
  let lineLength = Infinity;
  for (const { length } of text.split(' ')) {
    lineLength += length + 1;
    if (lineLength > lettersPerLine) {
      lineCount += Math.ceil(length / lettersPerLine);
      lineLength = length;
    }
  }
  return lineCount;
}

/** Returns the largest scale, up to `scale`, at which `paragraphs` fit `box`. */
function fitScale(paragraphs: Paragraph[], box: Box, scale: number): number {
  const heights = paragraphs.map(({ text, size }) => {
    const lettersPerLine = box.width / (size * scale * LETTER_WIDTH_EM);
    return countLines(text, lettersPerLine) * size * scale * LINE_HEIGHT_RATIO;
  });
  return sum(heights) <= box.height
    ? scale
    : fitScale(paragraphs, box, scale * SHRINK_FACTOR);
}

interface DialCaptionProps extends Omit<InstructionText, 'value'>, Box {
  /** For the single word, in capitals, of an agitation. */
  isProminent: boolean;
  maxScale: number;
}

/** Shrinks instead of truncating: "keep" or "discard" may be the last word. */
export function DialCaption({
  before,
  headline,
  after,
  isProminent,
  maxScale,
  ...box
}: DialCaptionProps) {
  if (isProminent) {
    const fittedSize = box.width / (headline.length * CAPITAL_WIDTH_EM);
    return (
      <RunText
        size={Math.min(PROMINENT_SIZE * maxScale, fittedSize)}
        weight="bold"
        style={[styles.text, styles.prominent, { width: box.width }]}
      >
        {headline}
      </RunText>
    );
  }

  const buildDetail = (text?: string): Paragraph[] =>
    text === undefined
      ? []
      : [{ text: preventOrphan(text), size: DETAIL_SIZE, weight: 'regular' }];
  const paragraphs: Paragraph[] = [
    ...buildDetail(before),
    { text: preventOrphan(headline), size: HEADLINE_SIZE, weight: 'bold' },
    ...buildDetail(after),
  ];
  const wordLength = Math.min(
    Math.max(...headline.split(' ').map(word => word.length)),
    MAX_UNBROKEN_WORD_LENGTH,
  );
  const wordScale = box.width / (wordLength * HEADLINE_SIZE * LETTER_WIDTH_EM);
  const scale = fitScale(paragraphs, box, Math.min(maxScale, wordScale));
  return (
    <View style={{ width: box.width }}>
      {paragraphs.map(({ text, size, weight }) => (
        <RunText
          key={text}
          size={size * scale}
          weight={weight}
          numberOfLines={undefined}
          style={styles.text}
        >
          {text}
        </RunText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  prominent: { letterSpacing: 1 },
});
