import { parseInvitationLink } from '@loadcall/shared/access/invitationLink';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUnlock } from '@/hooks/access/useUnlock';
import { useRemainingTime } from '@/hooks/time/useRemainingTime';
import { hasErrorCode } from '@/services/api/requestError';
import { useLockoutStore } from '@/store/lockoutStore';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { CompetitionPicker } from './CompetitionPicker';
import { LockoutNotice } from './LockoutNotice';
import { QrScanner } from './QrScanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remainingLockout = useRemainingTime(useLockoutStore((state) => state.lockedUntilMs));
  // Redeemed here and not through Unlock's link, because the router would keep the code in later addresses.
  const unlock = useUnlock((error) => {
    if (hasErrorCode(error, 'not_found')) setErrorMessage(t('scanner.notInvitation'));
    else if (!hasErrorCode(error, 'device_locked')) setErrorMessage(getErrorMessage(t, error));
  });

  function handleScan(payload: string): void {
    const invitation = parseInvitationLink(payload);
    if (!invitation) return setErrorMessage(t('scanner.notInvitation'));
    // A wrong code that comes back into view must not cost another attempt.
    const isRefused =
      unlock.variables?.code === invitation.code && hasErrorCode(unlock.error, 'invalid_code');
    setErrorMessage(isRefused ? t('errors.invalid_code') : null);
    if (!isRefused && !unlock.isPending) unlock.mutate(invitation);
  }

  function openUnlock(competitionId: string): void {
    setIsPickerOpen(false);
    router.replace(`/competitions/${competitionId}/unlock`);
  }

  return (
    <Screen title={t('common.scanCode')} backHref="/" width="narrow">
      <QrScanner
        hint={unlock.isPending ? t('common.loading') : t('scanner.invitationHint')}
        onScan={handleScan}
      />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      {remainingLockout !== null && <LockoutNotice remainingTime={remainingLockout} />}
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
