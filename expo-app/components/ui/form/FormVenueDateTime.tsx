import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { VenueDateTimeField, type VenueDateTimeFieldProps } from '../VenueDateTimeField';
import type { ControlProps } from './controlProps';

export function FormVenueDateTime<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> & Omit<VenueDateTimeFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <VenueDateTimeField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
