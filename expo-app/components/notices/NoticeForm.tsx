import { MAX_NOTICE_BODY_LENGTH } from '@loadcall/shared/constants/messaging';
import { noticeFieldsSchema, type Notice } from '@loadcall/shared/models/notice';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/ui/Banner';
import { FormChoiceChips, FormSwitch, FormTextField } from '@/components/ui/form/FormFields';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { SaveBar } from '@/components/ui/SaveBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useIsEventOrganiser } from '@/hooks/access/useRole';
import { useServerMutation } from '@/hooks/api/useServerMutation';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useUnsavedChangesGuard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { useFormat } from '@/hooks/ui/useFormat';
import { api } from '@/services/api/httpClient';
import { hasErrorCode } from '@/services/api/requestError';
import { showToast } from '@/store/toastStore';
import { generateId } from '@/utils/generateId';
import { goBack } from '@/utils/navigation/goBack';
import { getErrorMessage } from '@/utils/text/errorMessage';
import { buildNoticesPath } from './noticePaths';

// A null competitionId publishes to the whole event.
const formSchema = noticeFieldsSchema.extend({ competitionId: z.string().nullable() });
type FormValues = z.output<typeof formSchema>;

const EMPTY_FIELDS = { title: '', body: '', priority: false, audience: 'all' } as const;

/** Publishes a new notice, or amends `notice`. */
export function NoticeForm({ notice }: { notice?: Notice }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const competition = useCompetition();
  const isEventOrganiser = useIsEventOrganiser(competition);
  const form = useZodForm(formSchema, notice ?? { ...EMPTY_FIELDS, competitionId: competition.id });
  const { control, formState } = form;
  const body = useWatch({ control, name: 'body' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const listPath = `/competitions/${competition.id}/notices`;
  const baseVersion = useRef(notice?.version);
  const lastAttempt = useRef({ content: '', clientId: '' });

  function saveNotice({ competitionId, ...fields }: FormValues): Promise<Notice> {
    const path = buildNoticesPath({ competitionId, eventId: competition.eventId });
    if (notice) return api.patch(`${path}/${notice.id}`, { ...fields, version: baseVersion.current });
    // A retry of the same content reuses its clientId, so that a lost response publishes no duplicate.
    const content = JSON.stringify(fields);
    if (lastAttempt.current.content !== content) lastAttempt.current = { content, clientId: generateId() };
    return api.post(path, { ...fields, clientId: lastAttempt.current.clientId });
  }

  const publishMutation = useServerMutation({
    mutationFn: saveNotice,
    changedPaths: [listPath],
    onError(error) {
      // The organiser now knows of the other amendment, so publishing again replaces it.
      if (hasErrorCode(error, 'conflict')) baseVersion.current = Number(error.details.version);
      showToast({ tone: 'danger', message: getErrorMessage(t, error) });
    },
    onSuccess() {
      showToast({ tone: 'success', message: t('noticeForm.published') });
      allowLeaving();
      goBack(listPath);
    },
  });
  const audienceOptions = [
    { value: 'all', label: t('noticeForm.all') },
    { value: 'participants', label: t('noticeForm.participants') },
  ];
  const sportOptions = [
    { value: competition.id, label: competition.name },
    { value: null, label: t('notices.wholeEvent') },
  ];

  return (
    <>
      <ScrollBody width="narrow">
        {notice && <Banner tone="info" isAnnounced={false} message={t('noticeForm.amendHint')} />}
        <FormTextField control={control} name="title" label={t('common.title')} />
        <FormTextField
          control={control}
          name="body"
          label={t('noticeForm.body')}
          hint={`${formatNumber(body.length)} / ${formatNumber(MAX_NOTICE_BODY_LENGTH)}`}
          multiline
          numberOfLines={8}
        />
        <FormSwitch
          control={control}
          name="priority"
          label={t('notices.priority')}
          hint={t('noticeForm.priorityHint')}
        />
        <FormChoiceChips
          control={control}
          name="audience"
          label={t('noticeForm.audience')}
          options={audienceOptions}
        />
        {isEventOrganiser && !notice && (
          <FormChoiceChips
            control={control}
            name="competitionId"
            label={t('noticeForm.sport')}
            options={sportOptions}
          />
        )}
      </ScrollBody>
      <SaveBar
        isVisible={formState.isDirty}
        saveLabel={t('noticeForm.publish')}
        isSaving={publishMutation.isPending}
        onSave={form.handleSubmit((values) => publishMutation.mutate(values))}
      />
    </>
  );
}
