import { buildInvitationPath, parseInvitationLink } from '@loadcall/shared/access/invitationLink';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServerMutation } from '@/hooks/useServerMutation';
import { queryClient } from '@/services/queryClient';
import { buildCompetitionQuery } from '@/services/records';
import { hasErrorCode } from '@/services/requestError';
import { getErrorMessage } from '@/utils/errorMessage';
import { QrScanner } from './QrScanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A link from another site names a competition that this server does not have.
  const { mutate: loadCompetition, isPending } = useServerMutation({
    mutationFn: (competitionId: string) => queryClient.ensureQueryData(buildCompetitionQuery(competitionId)),
    onError: (error) =>
      setErrorMessage(
        hasErrorCode(error, 'not_found') ? t('scanner.notInvitation') : getErrorMessage(t, error),
      ),
  });

  function handleScan(payload: string): void {
    const invitation = parseInvitationLink(payload);
    setErrorMessage(invitation ? null : t('scanner.notInvitation'));
    if (!invitation) return;
    loadCompetition(invitation.competitionId, {
      onSuccess: () => router.replace(buildInvitationPath(invitation)),
    });
  }

  return (
    <Screen title={t('common.scanCode')} backHref="/" width="narrow">
      <QrScanner hint={isPending ? t('common.loading') : t('scanner.invitationHint')} onScan={handleScan} />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Card className="gap-3">
        <Text variant="caption">{t('scanner.typeHint')}</Text>
        <Button variant="secondary" icon="search" label={t('scanner.findCompetition')} href="/search" />
      </Card>
      <Text variant="caption" tone="muted" align="center">
        {t('unlock.privacy')}
      </Text>
    </Screen>
  );
}
