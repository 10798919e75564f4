import type { Discipline } from '@loadcall/shared/models/discipline';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisciplinePage } from '@/components/judging/DisciplinePage';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { api } from '@/services/api/httpClient';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { confirmAction } from '@/store/confirmStore';
import { goBack } from '@/utils/navigation/goBack';
import { getJudgingHref, getJudgingListHref } from '@/utils/results/links';
import { createDisciplineFormSchema, type DisciplineFormValues } from './disciplineForm';
import { RuleFields } from './RuleFields';

function SettingsForm({ discipline }: { discipline: Discipline }): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useZodForm(createDisciplineFormSchema(t), discipline);
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const updateMutation = useDisciplineMutation(
    (values: DisciplineFormValues) => api.patch(getDisciplinePath(discipline), values),
    () => {
      allowLeaving();
      goBack(getJudgingHref(discipline));
    },
  );
  const deleteMutation = useDisciplineMutation(
    () => api.delete(getDisciplinePath(discipline)),
    () => {
      allowLeaving();
      router.dismissTo(getJudgingListHref(discipline.competitionId));
    },
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('judging.delete'),
      message: t('judging.deleteMessage', { name: discipline.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Screen
      title={t('judging.settings')}
      subtitle={discipline.name}
      backHref={getJudgingHref(discipline)}
      width="narrow"
      footer={
        <SaveBar
          isVisible={formState.isDirty}
          isSaving={updateMutation.isPending}
          onSave={handleSubmit((values) => updateMutation.mutate(values))}
          onDiscard={() => reset()}
        />
      }
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      <RuleFields control={control} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('judging.delete')}
        isLoading={deleteMutation.isPending}
        onPress={confirmDeletion}
        className="mt-4"
      />
    </Screen>
  );
}

export function DisciplineSettingsScreen(): ReactElement {
  return <DisciplinePage>{({ discipline }) => <SettingsForm discipline={discipline} />}</DisciplinePage>;
}
