import type { ScoreSheet } from '@loadcall/shared/models/results';
import { isDerived } from '@loadcall/shared/scoring/presets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionList } from '@/components/results/CorrectionList';
import { ExportButtons } from '@/components/results/ExportButtons';
import { OpenRoundProgress } from '@/components/results/OpenRoundProgress';
import { RulesCard } from '@/components/results/RulesCard';
import { StatusLine } from '@/components/results/StatusLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScoreDrafts } from '@/hooks/results/useScoreDrafts';
import { useStandingsView } from '@/hooks/results/useStandingsView';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { removeDraft, type ScoreDraft } from '@/store/scoreDraftStore';
import { getJudgingHref, getJudgingListHref, getResultsHref } from '@/utils/results/links';
import { DisciplinePage } from './DisciplinePage';
import { StateActions } from './StateActions';

function MainAction({
  sheet: { discipline, entrants, sources },
}: {
  sheet: ScoreSheet;
}): ReactElement | null {
  const { t } = useTranslation();
  if (discipline.state === 'official' || discipline.preset === 'overall') return null;
  if (entrants.length === 0)
    return (
      <Button
        size="large"
        icon="people"
        label={t('judging.chooseEntrants')}
        href={getJudgingHref(discipline, 'entrants')}
      />
    );
  // Team accuracy is scored jumper by jumper, in its source.
  return (
    <Button
      size="large"
      icon="keypad"
      label={t('judging.enterScores')}
      href={getJudgingHref(sources[0]?.discipline ?? discipline, 'scores')}
    />
  );
}

function PageLinks({ sheet: { discipline, entrants } }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const isEditable = discipline.state !== 'official';
  return (
    <RowGroup>
      {isEditable && discipline.preset !== 'overall' && (
        <ListRow
          icon="people"
          tone="info"
          title={t('judging.entrants')}
          trailing={<Text tone="muted">{entrants.length}</Text>}
          href={getJudgingHref(discipline, 'entrants')}
        />
      )}
      {isEditable && !isDerived(discipline) && (
        <ListRow
          icon="document-attach"
          tone="success"
          title={t('judging.import.title')}
          href={getJudgingHref(discipline, 'import')}
        />
      )}
      {isEditable && (
        <ListRow
          icon="git-compare"
          tone="warning"
          title={t('judging.ties')}
          href={getJudgingHref(discipline, 'ties')}
        />
      )}
      {isEditable && (
        <ListRow
          icon="options"
          tone="muted"
          title={t('judging.settings')}
          href={getJudgingHref(discipline, 'settings')}
        />
      )}
      <ListRow icon="podium" title={t('judging.viewStandings')} href={getResultsHref(discipline)} />
    </RowGroup>
  );
}

function UnsavedScoresBanner({ drafts }: { drafts: ScoreDraft[] }): ReactElement {
  const { t } = useTranslation();

  async function discardDrafts(): Promise<void> {
    if (await confirmDiscard(t)) drafts.forEach(removeDraft);
  }

  return (
    <Banner
      message={t('judging.unsavedCount', { count: drafts.length })}
      action={{ label: t('common.discard'), onPress: discardDrafts }}
    />
  );
}

function DisciplineOverview({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const { discipline } = sheet;
  const view = useStandingsView(sheet);
  const drafts = useScoreDrafts(discipline.id, ...discipline.sourceIds);
  return (
    <Screen
      title={discipline.name}
      subtitle={t('judging.title')}
      backHref={getJudgingListHref(discipline.competitionId)}
      width="narrow"
    >
      {drafts.length > 0 && <UnsavedScoresBanner drafts={drafts} />}
      <Card className="gap-4">
        <StatusLine view={view} />
        {view.openRound?.entrantCount ? <OpenRoundProgress sheet={sheet} openRound={view.openRound} /> : null}
        <MainAction sheet={sheet} />
      </Card>
      <PageLinks sheet={sheet} />
      <StateActions discipline={discipline} hasUnsavedScores={drafts.length > 0} />
      <RulesCard view={view} />
      <ExportButtons view={view} />
      <CorrectionList sheet={sheet} />
    </Screen>
  );
}

export function DisciplineScreen(): ReactElement {
  return <DisciplinePage allowsOfficial>{(sheet) => <DisciplineOverview sheet={sheet} />}</DisciplinePage>;
}
