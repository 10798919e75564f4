import { SECOND_MS } from '@loadcall/shared/constants/durations';
import { signInSchema } from '@loadcall/shared/models/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useRemainingTime } from '@/hooks/time/useRemainingTime';
import { requestSignInCode, signIn } from '@/services/access/session';
import { getServerNow } from '@/store/clockStore';
import { useLanguageStore } from '@/store/languageStore';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from './inputProps';

// A new code replaces the previous one, which can still be on its way.
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function SignInForm({ canSendMail }: { canSendMail: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguageStore((state) => state.language);
  const form = useZodForm(signInSchema, { email: '', code: '' });
  const [hasCode, setHasCode] = useState(false);
  const [resendAtMs, setResendAtMs] = useState(0);
  const remainingDelay = useRemainingTime(resendAtMs);
  const isCodeStep = hasCode || !canSendMail;

  const codeRequest = useServerMutation({
    mutationFn: (email: string) => requestSignInCode(email, language),
    onSuccess() {
      form.resetField('code');
      setHasCode(true);
      setResendAtMs(getServerNow() + RESEND_DELAY_MS);
    },
    onError: (error) => form.setError('email', { message: getErrorMessage(t, error) }),
  });
  const signInRequest = useServerMutation({
    mutationFn: signIn,
    onError: (error) => form.setError('code', { message: getErrorMessage(t, error) }),
  });
  const submitCode = form.handleSubmit((credentials) => signInRequest.mutate(credentials));

  async function requestCode(): Promise<void> {
    if (await form.trigger('email')) codeRequest.mutate(form.getValues('email').trim());
  }

  return (
    <>
      {!canSendMail && <Banner tone="info" message={t('signIn.noMail')} isAnnounced={false} />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="email"
        onSubmitEditing={isCodeStep ? () => form.setFocus('code') : requestCode}
      />
      {codeRequest.isSuccess && (
        <Banner tone="info" icon="mail" message={t('signIn.sent', { email: codeRequest.variables })} />
      )}
      {isCodeStep ? (
        <>
          <FormTextField
            {...CODE_INPUT_PROPS}
            control={form.control}
            name="code"
            label={t('signIn.codeLabel')}
            autoFocus={resendAtMs > 0}
            onSubmitEditing={submitCode}
          />
          <Button
            size="large"
            label={t('signIn.title')}
            isLoading={signInRequest.isPending}
            onPress={submitCode}
          />
          {canSendMail && (
            <Button
              variant="ghost"
              label={remainingDelay ? t('signIn.resendIn', { time: remainingDelay }) : t('signIn.resend')}
              disabled={remainingDelay !== null}
              isLoading={codeRequest.isPending}
              onPress={requestCode}
            />
          )}
        </>
      ) : (
        <>
          <Button
            size="large"
            label={t('signIn.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
          <Button variant="ghost" label={t('signIn.haveCode')} onPress={() => setHasCode(true)} />
        </>
      )}
    </>
  );
}
