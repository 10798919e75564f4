import type { DisciplineState } from '@loadcall/shared/constants/scoring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';

const STATE_STYLES: Record<DisciplineState, { tone: Tone; icon?: IconName }> = {
  provisional: { tone: 'warning' },
  protest: { tone: 'danger', icon: 'flag' },
  official: { tone: 'success', icon: 'checkmark-circle' },
};

export function StateChip({ state }: { state: DisciplineState }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`results.states.${state}`)} {...STATE_STYLES[state]} />;
}
