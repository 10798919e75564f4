import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePasses } from '@/hooks/pass/usePasses';
import { syncPasses } from '@/services/pass/passSync';
import { PassCard } from './PassCard';
import { getScopeHref } from './passScope';

export function PassScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId, competitionId } = useLocalSearchParams<{ eventId?: string; competitionId?: string }>();
  const passes = usePasses({ eventId, competitionId });
  const [selectedPayload, setSelectedPayload] = useState<string>();
  const pass = passes.find(({ qrPayload }) => qrPayload === selectedPayload) ?? passes[0];

  useEffect(() => void syncPasses(), []);

  return (
    <Screen title={t('pass.title')} backHref={getScopeHref({ eventId, competitionId }) || '/'} width="narrow">
      {pass && passes.length > 1 && (
        <ChoiceChips
          label={t('pass.title')}
          options={passes.map(({ qrPayload, holderName }) => ({ value: qrPayload, label: holderName }))}
          value={pass.qrPayload}
          onChange={setSelectedPayload}
        />
      )}
      {pass ? (
        <PassCard pass={pass} />
      ) : (
        <EmptyState
          icon="qr-code"
          title={t('pass.emptyTitle')}
          message={t('pass.emptyMessage')}
          action={{ label: t('common.scanCode'), href: '/scan' }}
        />
      )}
    </Screen>
  );
}
