import type { ScoreSheet } from '@loadcall/shared/models/results';
import { listPendingJumpOffs } from '@loadcall/shared/scoring/jumpOffs';
import { isDerived } from '@loadcall/shared/scoring/presets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassChips } from '@/components/results/ClassChips';
import { CorrectionList } from '@/components/results/CorrectionList';
import { ExportButtons } from '@/components/results/ExportButtons';
import { OpenRoundProgress } from '@/components/results/OpenRoundProgress';
import { RulesCard } from '@/components/results/RulesCard';
import { StatusLine } from '@/components/results/StatusLine';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScoreDrafts } from '@/hooks/judging/useScoreDrafts';
import { confirmDiscard } from '@/hooks/navigation/useUnsavedChangesGuard';
import { useStandingsSelection } from '@/hooks/results/useStandingsSelection';
import { useLayout } from '@/hooks/ui/useLayout';
import { removeDraft, type ScoreDraft } from '@/store/scoreDraftStore';
import { getJudgingHref, getJudgingListHref } from '@/utils/results/links';
import { DisciplinePage } from './DisciplinePage';
import { PodiumCard } from './PodiumCard';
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

function EditLinks({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const { discipline, entrants } = sheet;
  const isJumpOffPending = listPendingJumpOffs(sheet).length > 0;
  return (
    <RowGroup>
      {discipline.preset !== 'overall' && (
        <ListRow
          icon="people"
          tone="info"
          title={t('judging.entrants')}
          trailing={<Text tone="muted">{entrants.length}</Text>}
          href={getJudgingHref(discipline, 'entrants')}
        />
      )}
      {!isDerived(discipline) && (
        <ListRow
          icon="document-attach"
          tone="success"
          title={t('judging.import.title')}
          href={getJudgingHref(discipline, 'import')}
        />
      )}
      <ListRow
        icon="git-compare"
        tone="warning"
        title={t('judging.ties')}
        trailing={isJumpOffPending && <Chip tone="warning" label={t('results.tieBreaks.jump-off')} />}
        href={getJudgingHref(discipline, 'ties')}
      />
      <ListRow
        icon="options"
        tone="muted"
        title={t('judging.settings')}
        href={getJudgingHref(discipline, 'settings')}
      />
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
  const { hasSidePanel } = useLayout();
  const { view, classNames, selectClass } = useStandingsSelection(sheet);
  const drafts = useScoreDrafts(discipline.id, ...discipline.sourceIds);
  const columnClassName = hasSidePanel ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen
      title={discipline.name}
      subtitle={t('judging.title')}
      backHref={getJudgingListHref(discipline.competitionId)}
      width={hasSidePanel ? 'full' : 'narrow'}
    >
      {drafts.length > 0 && <UnsavedScoresBanner drafts={drafts} />}
      <ClassChips classNames={classNames} value={view.className} onChange={selectClass} />
      <View className={hasSidePanel ? 'flex-row items-start gap-6' : 'gap-3'}>
        <View className={columnClassName}>
          <Card className="gap-4">
            <StatusLine view={view} />
            {view.openRound?.entrantCount ? (
              <OpenRoundProgress sheet={sheet} openRound={view.openRound} />
            ) : null}
            <MainAction sheet={sheet} />
          </Card>
          {discipline.state !== 'official' && <EditLinks sheet={sheet} />}
          <RulesCard view={view} />
        </View>
        <View className={columnClassName}>
          <PodiumCard view={view} />
          <StateActions discipline={discipline} hasUnsavedScores={drafts.length > 0} />
          <ExportButtons view={view} />
          <CorrectionList sheet={sheet} />
        </View>
      </View>
    </Screen>
  );
}

export function DisciplineScreen(): ReactElement {
  return <DisciplinePage allowsOfficial>{(sheet) => <DisciplineOverview sheet={sheet} />}</DisciplinePage>;
}
