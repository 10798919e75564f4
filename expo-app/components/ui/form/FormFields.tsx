import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips, MultiChoiceChips } from '../ChoiceChips';
import { Field, type FieldProps } from '../Field';
import { NumberField, type NumberFieldProps } from '../NumberField';
import type { Option } from '../option';
import { Select, type SelectProps } from '../Select';
import { Switch, type SwitchProps } from '../Switch';
import { TextField, type TextFieldProps } from '../TextField';
import type { ControlProps } from './controlProps';

type Uncontrolled<Props> = Omit<Props, 'value' | 'onChange'>;
type ChoiceProps = FieldProps & { options: readonly Option<unknown>[] };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & Uncontrolled<NumberFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & Uncontrolled<SwitchProps>): ReactElement {
  const { field } = useController({ control, name });
  return <Switch value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & Uncontrolled<SelectProps<unknown>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<unknown>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoiceChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: ControlProps<Values, Output> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <ChoiceChips<unknown>
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormMultiChoiceChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: ControlProps<Values, Output> & ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <MultiChoiceChips<unknown>
        label={props.label}
        options={options}
        values={field.value ?? []}
        onChange={field.onChange}
      />
    </Field>
  );
}
