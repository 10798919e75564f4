import type { Notice } from '@loadcall/shared/models/notice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { NoticeForm } from './NoticeForm';

function AmendmentForm({ noticePath }: { noticePath: string }): ReactElement {
  // Not cached, because an amendment must start from the current wording.
  const query = useServerQuery<Notice>(noticePath, { gcTime: 0, meta: { isMemoryOnly: true } });
  return <QueryView query={query}>{(notice) => <NoticeForm key={notice.id} notice={notice} />}</QueryView>;
}

export function NoticeFormScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { noticeId } = useLocalSearchParams<{ noticeId?: string }>();
  const listPath = `/competitions/${competition.id}/notices`;
  return (
    <Screen
      title={noticeId ? t('notices.amend') : t('notices.new')}
      subtitle={competition.name}
      backHref={listPath}
      isScrollable={false}
    >
      {noticeId ? (
        <AmendmentForm noticePath={`${listPath}/${encodeURIComponent(noticeId)}`} />
      ) : (
        <NoticeForm />
      )}
    </Screen>
  );
}
