import { buildInvitationPath, parseInvitationLink } from '@loadcall/shared/access/invitationLink';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServerMutation } from '@/hooks/useServerMutation';
import { queryClient } from '@/services/queryClient';
import { buildCompetitionQuery } from '@/services/records';
import { hasErrorCode } from '@/services/requestError';
import { getErrorMessage } from '@/utils/errorMessage';
import { CompetitionPicker } from './CompetitionPicker';
import { QrScanner } from './QrScanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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

  function openUnlock(competitionId: string): void {
    setIsPickerOpen(false);
    router.replace(`/competitions/${competitionId}/unlock`);
  }

  return (
    <Screen title={t('common.scanCode')} backHref="/" width="narrow">
      <QrScanner hint={isPending ? t('common.loading') : t('scanner.invitationHint')} onScan={handleScan} />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="secondary"
        size="large"
        icon="keypad"
        label={t('scanner.typeCode')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <CompetitionPicker onSelect={openUnlock} onClose={() => setIsPickerOpen(false)} />}
      <Text variant="caption" tone="muted" align="center">
        {t('unlock.privacy')}
      </Text>
    </Screen>
  );
}
