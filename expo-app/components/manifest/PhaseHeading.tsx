import type { LoadPhase } from '@loadcall/shared/manifest/loadOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClockValue } from '@/hooks/time/useClock';
import { useFormat } from '@/hooks/ui/useFormat';
import { joinDetails } from '@/utils/text/bidi';

function UpdateAge({ updatedAt }: { updatedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const age = useClockValue((nowMs) => formatAge(updatedAt, nowMs));
  return (
    <Text variant="caption" tone="muted">
      {t('manifest.updated', { age })}
    </Text>
  );
}

export function PhaseHeading({ phase, updatedAt }: { phase: LoadPhase; updatedAt?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionLabel
      label={t(`manifest.phases.${phase}`)}
      trailing={updatedAt ? <UpdateAge updatedAt={updatedAt} /> : null}
    />
  );
}

interface DoneHeadingProps {
  loadCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function DoneHeading({ loadCount, isExpanded, onPress }: DoneHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-11 flex-row items-center justify-between gap-2 rounded-xl"
    >
      <Text variant="label" tone="muted" className="shrink">
        {joinDetails(t('manifest.phases.done'), String(loadCount))}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" size={18} />
    </Touchable>
  );
}
