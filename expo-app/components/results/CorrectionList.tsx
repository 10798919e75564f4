import type { DisciplineState } from '@loadcall/shared/constants/scoring';
import type { Correction, ScoreSheet } from '@loadcall/shared/models/results';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useCorrections } from '@/hooks/results/useResultsQuery';
import { useFormat } from '@/hooks/ui/useFormat';
import { getRoundLabel } from '@/utils/results/labels';
import { BLANK_TEXT } from '@/utils/results/scoreFormat';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

function describeChange(
  t: TFunction,
  sheet: ScoreSheet,
  { kind, round, isJumpOff, oldValue, newValue }: Correction,
): string {
  if (kind === 'state') return t(`results.states.${newValue as DisciplineState}`);
  if (round === null) return newValue ? t('results.marks.DSQ') : t('results.reinstated');
  return t('results.change', {
    label: getRoundLabel(t, sheet, { round, isJumpOff }),
    oldValue: oldValue || BLANK_TEXT,
    newValue: newValue || BLANK_TEXT,
  });
}

/** The corrections of one entrant, or without `entrantId` of the whole discipline. */
export function CorrectionList({
  sheet,
  entrantId,
}: {
  sheet: ScoreSheet;
  entrantId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const competition = useCompetition();
  const { data: corrections = [] } = useCorrections(competition, sheet.discipline.id, entrantId);
  if (corrections.length === 0) return null;

  function renderCorrection(correction: Correction): ReactElement {
    const entrant = entrantId ? undefined : sheet.entrants.find(({ id }) => id === correction.entrantId);
    const reason = correction.kind === 'import' ? t('results.byImport') : correction.reason;
    return (
      <ListRow
        key={correction.id}
        title={joinDetails(entrant && getPersonName(t, entrant.name), describeChange(t, sheet, correction))}
        subtitle={joinDetails(
          formatTimestamp(correction.createdAt, competition.zone),
          reason,
          correction.authorEmail,
        )}
      />
    );
  }

  return (
    <>
      <SectionLabel label={t('results.corrections')} />
      <RowGroup>{corrections.map(renderCorrection)}</RowGroup>
    </>
  );
}
