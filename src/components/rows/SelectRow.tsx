import { useState } from 'react';
import { OptionSheet } from '../overlays/OptionSheet';
import type { Option } from './OptionRow';
import { LinkRow, type RowProps } from './Row';

interface SelectRowProps<Value> extends Pick<
  RowProps,
  'label' | 'description' | 'icon'
> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet with all of them. */
export function SelectRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
