import { StyleSheet, View } from 'react-native';
import type { InstructionText } from './describeInstruction';
import { RunText } from './RunText';

interface DialCaptionProps extends Omit<InstructionText, 'value'> {
  /** For the single word of an agitation. */
  isProminent: boolean;
  isCentered: boolean;
  scale: number;
}

export function DialCaption({
  before,
  headline,
  after,
  isProminent,
  isCentered,
  scale,
}: DialCaptionProps) {
  const lineProps = { numberOfLines: 2, style: isCentered && styles.centered };
  const renderDetail = (text: string | undefined) =>
    text !== undefined && (
      <RunText size={14 * scale} weight="regular" {...lineProps}>
        {text}
      </RunText>
    );
  const hasDetail = before !== undefined || after !== undefined;
  return (
    <View>
      {renderDetail(before)}
      {isProminent ? (
        <RunText size={29 * scale} weight="bold" style={styles.prominent}>
          {headline}
        </RunText>
      ) : (
        <RunText
          size={(hasDetail ? 18 : 20) * scale}
          weight="bold"
          {...lineProps}
        >
          {headline}
        </RunText>
      )}
      {renderDetail(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  prominent: { letterSpacing: 1.5 },
});
