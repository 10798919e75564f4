import type { RoundAddress, ScoreSheet } from '@loadcall/shared/models/results';
import { isOpenCell } from '@loadcall/shared/scoring/cells';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScoreDesk, type ScoreDesk } from '@/hooks/judging/useScoreDesk';
import { useLayout } from '@/hooks/ui/useLayout';
import type { ScoreDraft } from '@/store/scoreDraftStore';
import { isExpectedToJump, listDeskRounds } from '@/utils/judging/deskRounds';
import { getRoundLabel } from '@/utils/results/labels';
import { getJudgingHref } from '@/utils/results/links';
import { BLANK_TEXT } from '@/utils/results/scoreFormat';
import { joinDetails } from '@/utils/text/bidi';
import { DisciplinePage } from '../DisciplinePage';
import { ReasonDialog } from '../ReasonDialog';
import { getMinGridWidth, GridDesk } from './GridDesk';
import { KeypadDesk } from './KeypadDesk';

function CorrectionDialog({ desk, draft }: { desk: ScoreDesk; draft: ScoreDraft }): ReactElement {
  const { t } = useTranslation();
  const values = { oldValue: draft.previousValue || BLANK_TEXT, newValue: draft.value || BLANK_TEXT };
  return (
    <ReasonDialog title={t('judging.correctScore')} onSave={desk.submitValue} onClose={desk.discardValue}>
      <Text>{t('results.change', { label: desk.selectedEntrant?.name, ...values })}</Text>
    </ReasonDialog>
  );
}

function Desk({ sheet, rounds }: { sheet: ScoreSheet; rounds: RoundAddress[] }): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText, contentWidth, textScale } = useLayout();
  const { jumpOff } = useLocalSearchParams<{ jumpOff?: string }>();
  const desk = useScoreDesk(sheet, rounds, jumpOff === 'true');
  const usesGrid =
    Platform.OS === 'web' &&
    isWide &&
    !isLargeText &&
    contentWidth >= getMinGridWidth(rounds.length) * textScale;
  const expectedEntries = desk.entries.filter(isExpectedToJump);
  const scored = expectedEntries.filter(({ cell }) => !isOpenCell(cell)).length;
  return (
    <Screen
      title={sheet.discipline.name}
      subtitle={joinDetails(
        getRoundLabel(t, sheet, desk.selection),
        t('results.scored', { scored, total: expectedEntries.length }),
      )}
      backHref={getJudgingHref(sheet.discipline)}
      isScrollable={false}
    >
      {usesGrid ? <GridDesk desk={desk} /> : <KeypadDesk desk={desk} />}
      {desk.isAskingForReason && desk.selectedDraft && (
        <CorrectionDialog desk={desk} draft={desk.selectedDraft} />
      )}
    </Screen>
  );
}

function DeskOrEmptyState({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const { discipline } = sheet;
  const rounds = useMemo(() => listDeskRounds(sheet), [sheet]);
  if (rounds.length > 0 && sheet.entrants.length > 0) return <Desk sheet={sheet} rounds={rounds} />;
  return (
    <Screen title={discipline.name} backHref={getJudgingHref(discipline)}>
      {rounds.length === 0 ? (
        <EmptyState icon="checkmark-circle" tone="success" title={t('judging.noTies')} />
      ) : (
        <EmptyState
          icon="people"
          title={t('judging.noEntrants')}
          action={{ label: t('judging.chooseEntrants'), href: getJudgingHref(discipline, 'entrants') }}
        />
      )}
    </Screen>
  );
}

export function ScoreDeskScreen(): ReactElement {
  return <DisciplinePage>{(sheet) => <DeskOrEmptyState sheet={sheet} />}</DisciplinePage>;
}
