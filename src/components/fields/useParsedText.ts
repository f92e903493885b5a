import { useState } from 'react';

interface ParsedTextOptions<Text> {
  value: number | null;
  onChange: (value: number | null) => void;
  format: (value: number | null) => Text;
  parse: (text: Text) => number | null;
}

/**
 * Keeps the text of a numeric input as typed, such as `23,`, for as long as it
 * stands for `value`. Another `value` replaces the text.
 */
export function useParsedText<Text>({
  value,
  onChange,
  format,
  parse,
}: ParsedTextOptions<Text>): [Text, (text: Text) => void] {
  const [typedText, setTypedText] = useState(() => format(value));
  const text = Object.is(parse(typedText), value) ? typedText : format(value);
  return [
    text,
    nextText => {
      setTypedText(nextText);
      onChange(parse(nextText));
    },
  ];
}
