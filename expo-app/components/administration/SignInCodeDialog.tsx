import { emailInputSchema, type EmailInput, type IssuedSignInCode } from '@loadcall/shared/models/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeText } from '@/components/access/CodeText';
import { EMAIL_INPUT_PROPS } from '@/components/access/inputProps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { api } from '@/services/api/httpClient';
import { getErrorMessage } from '@/utils/text/errorMessage';

export function SignInCodeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(emailInputSchema, { email: '' });
  const request = useServerMutation({
    mutationFn: (input: EmailInput) => api.post<IssuedSignInCode>('/admin/sign-in-codes', input),
    onError: (error) => form.setError('email', { message: getErrorMessage(t, error) }),
  });
  const submitForm = form.handleSubmit((input) => request.mutate(input));

  return (
    <Dialog title={t('administration.issueCode')} onClose={onClose}>
      {request.isSuccess ? (
        <>
          <CodeText code={request.data.code} />
          <Banner tone="success" message={t('administration.codeFor', { email: request.data.email })} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            label={t('signIn.email')}
            hint={t('administration.codeHint')}
            onSubmitEditing={submitForm}
          />
          <Button label={t('invitations.issue')} isLoading={request.isPending} onPress={submitForm} />
        </>
      )}
    </Dialog>
  );
}
