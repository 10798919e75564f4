import { ROLES } from '@loadcall/shared/constants/competition';
import { staffInputSchema, type StaffInput, type StaffMember } from '@loadcall/shared/models/staff';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS } from '@/components/access/inputProps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormChoiceChips, FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { showToast } from '@/store/toastStore';
import { getErrorMessage } from '@/utils/text/errorMessage';

export function StaffForm({ staffPath }: { staffPath: string }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(staffInputSchema, { email: '', role: 'volunteer' });
  const [typedEmail, selectedRole] = useWatch({ control: form.control, name: ['email', 'role'] });
  useUnsavedChangesGuard(typedEmail !== '');
  const { mutate: addMember, isPending } = useServerMutation({
    mutationFn: (input: StaffInput) => api.post<StaffMember>(staffPath, input),
    changedPaths: [staffPath],
    onSuccess({ email, role }) {
      showToast({ tone: 'success', message: t('staff.added', { email }) });
      form.reset({ email: '', role });
    },
    onError: (error) => form.setError('email', { message: getErrorMessage(t, error) }),
  });
  const submitForm = form.handleSubmit((input) => addMember(input));

  return (
    <Card className="gap-4">
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        onSubmitEditing={submitForm}
      />
      <FormChoiceChips
        control={form.control}
        name="role"
        label={t('staff.role')}
        hint={t(`staff.roleHints.${selectedRole}`)}
        options={ROLES.map((role) => ({ value: role, label: t(`staff.roles.${role}`) }))}
      />
      <Button icon="person-add" label={t('staff.add')} isLoading={isPending} onPress={submitForm} />
    </Card>
  );
}
