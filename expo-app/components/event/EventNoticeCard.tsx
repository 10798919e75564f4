import type { Notice } from '@loadcall/shared/models/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { findSportTag } from '@/components/schedule/tags';
import { Chip } from '@/components/ui/Chip';
import { useEvent } from '@/hooks/event/useEvent';

export function EventNoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { sports, zone } = useEvent();
  const tag = findSportTag(t, sports, notice.competitionId);
  return <NoticeCard notice={notice} zone={zone} tag={tag && <Chip {...tag} />} />;
}
