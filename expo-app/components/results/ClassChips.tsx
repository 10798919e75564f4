import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { getClassLabel } from '@/utils/roster/athleteText';

interface ClassChipsProps {
  classNames: string[];
  value: string | null;
  onChange: (className: string | null) => void;
}

export function ClassChips({ classNames, value, onChange }: ClassChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (classNames.length === 0) return null;
  const options = [
    { value: null, label: t('common.all') },
    ...classNames.map((className) => ({ value: className, label: getClassLabel(t, className) })),
  ];
  return <ChoiceChips label={t('results.class')} options={options} value={value} onChange={onChange} />;
}
