import type { ScoreSheet, StandingsRow } from '@loadcall/shared/models/results';
import { listJumpOffEntrants } from '@loadcall/shared/scoring/jumpOffs';
import { listSharedRanks } from '@loadcall/shared/scoring/sharedRanks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassChips } from '@/components/results/ClassChips';
import { RankBadge } from '@/components/results/RankBadge';
import { StatusLine } from '@/components/results/StatusLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useDisciplineMutation } from '@/hooks/judging/useDisciplineMutation';
import { useStandingsSelection } from '@/hooks/results/useStandingsSelection';
import { api } from '@/services/api/httpClient';
import { getDisciplinePath } from '@/services/results/scoreSheetCache';
import { getJudgingHref } from '@/utils/results/links';
import type { StandingsView } from '@/utils/results/standingsView';
import { joinDetails } from '@/utils/text/bidi';
import { DisciplinePage } from './DisciplinePage';
import { OrderedChoices } from './OrderedChoices';
import { ReasonDialog } from './ReasonDialog';

function JuryDialog({
  view,
  rows,
  onClose,
}: {
  view: StandingsView;
  rows: StandingsRow[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [entrantIds, setEntrantIds] = useState<string[]>([]);
  const { mutate, isPending } = useDisciplineMutation(
    (reason: string) =>
      api.post(`${getDisciplinePath(view.sheet.discipline)}/jury-decisions`, {
        entrantIds,
        reason,
        class: view.className,
      }),
    onClose,
  );
  return (
    <ReasonDialog
      title={t('judging.juryDecision')}
      isSaving={isPending}
      isDisabled={entrantIds.length < rows.length}
      onSave={mutate}
      onClose={onClose}
    >
      <OrderedChoices
        label={t('judging.juryOrder')}
        options={rows.map(({ entrant }) => ({
          value: entrant.id,
          label: joinDetails(entrant.name, entrant.bib),
        }))}
        values={entrantIds}
        onChange={setEntrantIds}
      />
    </ReasonDialog>
  );
}

function JuryDecisions({ sheet }: { sheet: ScoreSheet }): ReactElement | null {
  const { t } = useTranslation();
  const { mutate } = useDisciplineMutation((id: string) =>
    api.delete(`${getDisciplinePath(sheet.discipline)}/jury-decisions/${id}`),
  );
  if (sheet.juryDecisions.length === 0) return null;
  return (
    <RowGroup>
      {sheet.juryDecisions.map(({ id, entrantIds, reason }) => (
        <ListRow
          key={id}
          title={joinDetails(
            ...entrantIds.map(
              (entrantId) => sheet.entrants.find((entrant) => entrant.id === entrantId)?.name,
            ),
          )}
          subtitle={joinDetails(t('judging.juryDecision'), reason)}
          actions={
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('common.remove')}
              onPress={() => mutate(id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

function Ties({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const { discipline } = sheet;
  const { view, classNames, selectClass } = useStandingsSelection(sheet);
  const [juryRows, setJuryRows] = useState<StandingsRow[] | null>(null);

  function renderTie({ item: rows }: { item: StandingsRow[] }): ReactElement {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<RankBadge rank={rows[0]?.rank ?? null} />}
          title={joinDetails(...rows.map(({ entrant }) => entrant.name))}
          subtitle={t('judging.recordDecision')}
          onPress={() => setJuryRows(rows)}
        />
      </Card>
    );
  }

  const header = (
    <>
      <ClassChips classNames={classNames} value={view.className} onChange={selectClass} />
      <StatusLine view={view} />
      {listJumpOffEntrants(sheet).length > 0 && (
        <Button
          icon="keypad"
          label={t('results.tieBreaks.jump-off')}
          href={`${getJudgingHref(discipline, 'scores')}?jumpOff=true`}
        />
      )}
      <JuryDecisions sheet={sheet} />
    </>
  );
  return (
    <Screen
      title={t('judging.ties')}
      subtitle={discipline.name}
      backHref={getJudgingHref(discipline)}
      isScrollable={false}
    >
      <List
        data={listSharedRanks(view)}
        renderItem={renderTie}
        width="narrow"
        header={header}
        empty={<EmptyState icon="checkmark-circle" tone="success" title={t('judging.noTies')} />}
      />
      {juryRows && <JuryDialog view={view} rows={juryRows} onClose={() => setJuryRows(null)} />}
    </Screen>
  );
}

export function TiesScreen(): ReactElement {
  return <DisciplinePage>{(sheet) => <Ties sheet={sheet} />}</DisciplinePage>;
}
