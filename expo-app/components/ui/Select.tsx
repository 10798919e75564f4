import { useState, type ReactElement } from 'react';
import type { FieldProps } from './Field';
import type { Option } from './option';
import { OptionDialog } from './OptionDialog';
import { PickerButton } from './PickerButton';

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value>({ options, value, onChange, ...props }: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        {...props}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={props.label}
          options={options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
