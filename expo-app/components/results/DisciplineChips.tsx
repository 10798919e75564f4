import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';

interface DisciplineChipsProps {
  disciplines: { id: string; name: string }[];
  selectedId: string;
}

export function DisciplineChips({ disciplines, selectedId }: DisciplineChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      label={t('results.discipline')}
      options={disciplines.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedId}
      onChange={(discipline) => router.setParams({ discipline, class: undefined, round: undefined })}
    />
  );
}
