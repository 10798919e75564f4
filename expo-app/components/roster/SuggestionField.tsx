import { matchesQuery } from '@loadcall/shared/text/normalize';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { ControlProps } from '@/components/ui/form/controlProps';
import { FormTextField } from '@/components/ui/form/FormFields';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  label: string;
  suggestions: string[];
}

/** A text field that offers the values already in use, so that they keep one spelling. */
export function SuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  suggestions,
}: SuggestionFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  const matches = suggestions.filter(
    (suggestion) => suggestion !== field.value && matchesQuery(field.value ?? '', [suggestion]),
  );
  return (
    <View>
      <FormTextField control={control} name={name} label={label} autoCapitalize="words" autoCorrect={false} />
      {matches.length > 0 && matches.length <= MAX_SUGGESTION_COUNT && (
        <ChoiceChips
          label={label}
          options={matches.map((value) => ({ value, label: value }))}
          value={null}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}
