import type { ReactElement } from 'react';
import { MultiChoiceChips } from '@/components/ui/ChoiceChips';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Option } from '@/components/ui/option';
import { joinDetails } from '@/utils/text/bidi';

export interface OrderedChoicesProps<Value> extends FieldProps {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Chips that are numbered in the order in which they are chosen. */
export function OrderedChoices<Value>({
  options,
  values,
  onChange,
  ...fieldProps
}: OrderedChoicesProps<Value>): ReactElement {
  const numberedOptions = options.map(({ value, label }) => ({
    value,
    label: joinDetails(values.includes(value) && String(values.indexOf(value) + 1), label),
  }));
  return (
    <Field {...fieldProps}>
      <MultiChoiceChips
        label={fieldProps.label}
        options={numberedOptions}
        values={values}
        onChange={onChange}
      />
    </Field>
  );
}
