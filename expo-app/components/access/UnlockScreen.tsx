import { parseInvitationLink } from '@loadcall/shared/access/invitationLink';
import { normalizeCode } from '@loadcall/shared/text/normalize';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useUnlock } from '@/hooks/access/useUnlock';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useRemainingTime } from '@/hooks/time/useRemainingTime';
import { hasErrorCode } from '@/services/api/requestError';
import { useLockoutStore } from '@/store/lockoutStore';
import { clearUrlFragment } from '@/utils/navigation/urlFragment';
import { joinDetails } from '@/utils/text/bidi';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { FormIntro } from './FormIntro';
import { CODE_INPUT_PROPS } from './inputProps';
import { LockoutNotice } from './LockoutNotice';
import { QrScanner } from './QrScanner';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { '#': linkedCode } = useLocalSearchParams<{ '#'?: string }>();
  const [typedCode, setTypedCode] = useState(linkedCode ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const remainingLockout = useRemainingTime(useLockoutStore((state) => state.lockedUntilMs));
  const isLockedOut = remainingLockout !== null;
  const { mutate: redeemCode, isPending } = useUnlock((error) => {
    // With a wrong code left in the address, every reload would cost another attempt.
    if (hasErrorCode(error, 'invalid_code')) clearUrlFragment();
    if (!hasErrorCode(error, 'device_locked')) setErrorMessage(getErrorMessage(t, error));
  });

  useEffect(() => {
    if (linkedCode) redeemCode({ competitionId: competition.id, code: linkedCode });
  }, [competition.id, linkedCode, redeemCode]);

  function submitCode(text: string): void {
    if (isPending || isLockedOut) return;
    const code = normalizeCode(text);
    setErrorMessage(code ? null : t('form.required'));
    if (code) redeemCode({ competitionId: competition.id, code });
  }

  function handleScan(payload: string): void {
    setIsScanning(false);
    // The link's competition can differ from this one, because a personal code opens several sports.
    const invitation = parseInvitationLink(payload);
    if (!invitation) return setErrorMessage(t('errors.invalid_code'));
    setTypedCode(invitation.code);
    submitCode(invitation.code);
  }

  return (
    <Screen
      title={t('common.unlock')}
      subtitle={joinDetails(competition.name, competition.eventName)}
      backHref={`/competitions/${competition.id}`}
      width="narrow"
    >
      {isScanning ? (
        <QrScanner hint={t('scanner.invitationHint')} onScan={handleScan} />
      ) : (
        <FormIntro icon="lock-closed" message={t('unlock.intro')} />
      )}
      <TextField
        {...CODE_INPUT_PROPS}
        label={t('unlock.codeLabel')}
        hint={t('unlock.codeLength')}
        value={typedCode}
        error={errorMessage}
        readOnly={isLockedOut}
        onChangeText={setTypedCode}
        onSubmitEditing={() => submitCode(typedCode)}
      />
      {isLockedOut && <LockoutNotice remainingTime={remainingLockout} />}
      <Button
        size="large"
        label={t('common.unlock')}
        isLoading={isPending}
        disabled={isLockedOut}
        onPress={() => submitCode(typedCode)}
      />
      <Button
        variant="secondary"
        size="large"
        icon={isScanning ? 'close' : 'qr-code-outline'}
        label={isScanning ? t('scanner.stop') : t('scanner.start')}
        disabled={isLockedOut && !isScanning}
        onPress={() => setIsScanning(!isScanning)}
      />
      <Text variant="caption" tone="muted" align="center">
        {t('unlock.privacy')}
      </Text>
    </Screen>
  );
}
