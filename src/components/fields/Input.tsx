import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { buildTextStyle, FONTS } from '../../theme/typography';
import { AppText } from '../AppText';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** A unit, shown after the text. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A themed text input without a label. Give it an `aria-label`. */
export function Input({
  isInvalid = false,
  suffix,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading}
      <TextInput
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        selectionColor={`${colors.accent}66`}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {suffix !== undefined && (
        <AppText color="secondaryText">{suffix}</AppText>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderRadius: RADII.field,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 49,
      paddingHorizontal: 0,
      paddingVertical: 10,
      fontFamily: FONTS.regular,
      fontSize: buildTextStyle('label', fontScale).fontSize,
      color: colors.text,
    },
    multiline: {
      minHeight: 96 * fontScale,
      paddingTop: 12,
      textAlignVertical: 'top',
    },
  }),
);
