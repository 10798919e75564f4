import { findRole } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaderSummary } from '@/components/results/LeaderSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useStatus } from '@/hooks/time/useClock';
import { useViewerStore } from '@/store/viewerStore';
import { getCompetitionHref } from '@/utils/competition/links';
import { RecordSummary } from './RecordSummary';
import { ToConfirmChip } from './ToConfirmChip';

export function CompetitionCard({ competition }: { competition: Competition }): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewerStore();
  const isLive = useStatus(competition) === 'live';
  const role = findRole(viewer, competition.id);
  const path = `/competitions/${competition.id}`;
  return (
    <Card isPadded={false} className="grow">
      <Touchable href={getCompetitionHref(competition, viewer)} className="grow gap-2.5 p-4">
        <RecordSummary record={competition} />
        {isLive && <LeaderSummary competition={competition} />}
        <ToConfirmChip competitions={[competition]} />
      </Touchable>
      {role === 'organiser' && (
        <Button
          variant="secondary"
          icon="options"
          label={t('common.organise')}
          href={`${path}/organise`}
          className="mx-4 mb-4"
        />
      )}
      {role === 'volunteer' && (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('home.uploadPhotos')}
          href={`${path}/upload`}
          className="mx-4 mb-4"
        />
      )}
    </Card>
  );
}
