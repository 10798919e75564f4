import { MAX_CUT_COUNT } from '@loadcall/shared/constants/scoring';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormNumberField } from '@/components/ui/form/FormFields';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import type { DisciplineControl } from './disciplineForm';

const DEFAULT_KEPT_COUNT = 8;

export function CutFields({ control }: { control: DisciplineControl }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'cuts' });
  return (
    <Section label={t('judging.form.cuts')}>
      {fields.map(({ id }, index) => (
        <Card key={id} className="flex-row items-center gap-1">
          <View className="flex-1">
            <FieldRow>
              <FormNumberField
                control={control}
                name={`cuts.${index}.afterRound`}
                label={t('judging.form.afterRound')}
              />
              <FormNumberField control={control} name={`cuts.${index}.keep`} label={t('judging.form.keep')} />
            </FieldRow>
          </View>
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.remove')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CUT_COUNT && (
        <Button
          variant="secondary"
          icon="cut-outline"
          label={t('judging.form.addCut')}
          onPress={() => append({ afterRound: fields.length + 1, keep: DEFAULT_KEPT_COUNT })}
        />
      )}
    </Section>
  );
}
