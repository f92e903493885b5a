import { RowCard } from '../Card';
import { type Option, OptionRow } from '../rows/OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map(option => (
          <OptionRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
