import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScoreDeskScreen } from '@/components/judging/desk/ScoreDeskScreen';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { CompetitionContext } from '@/hooks/competition/useCompetition';
import { buildScoreSheet } from '../../test/scoreSheets';
import { buildCompetition, buildOrganiser } from './support/records';
import { advanceTime, renderRoutes, renderScreen } from './support/renderApp';

const LIST_ROUTE = 'GET /competitions/sierra-open/disciplines';
const SHEET_ROUTE = `${LIST_ROUTE}/accuracy`;
const sheet = buildScoreSheet('accuracy', { Ana: [2, 3], Ben: [4] });

function buildOptions(servedSheet = sheet) {
  return {
    competition: buildCompetition(),
    responses: { [LIST_ROUTE]: [sheet.discipline], [SHEET_ROUTE]: servedSheet },
  };
}

function buildDelta(revision: number) {
  const changes = [{ entrantId: 'Ben', round: 2, isJumpOff: false, cell: 0 }];
  return { competitionId: 'sierra-open', disciplineId: 'accuracy', revision, changes, affectsRanks: true };
}

test('a standings row is read as one sentence', async () => {
  await renderScreen(<ResultsScreen />, buildOptions());

  expect(
    await screen.findByLabelText('Rank: 1, Ana, Total: 2, Round 1: 2, Round 2: 3, not counted yet'),
  ).toBeOnTheScreen();
});

test('a discipline without entrants shows an empty state', async () => {
  await renderScreen(<ResultsScreen />, buildOptions({ ...sheet, entrants: [] }));

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test('a gap in the revisions fetches the whole sheet again', async () => {
  const { api, socket } = await renderScreen(<ResultsScreen />, buildOptions());
  await screen.findByText('Ana');
  api.responses[SHEET_ROUTE] = { ...buildScoreSheet('accuracy', { Ana: [9, 3], Ben: [4, 0] }), revision: 2 };

  await socket.emitEvent('scores', buildDelta(2));

  expect(await screen.findByLabelText(/^Rank: 2, Ana, Total: 12/)).toBeOnTheScreen();
});

test('a slow answer does not undo a delta that overtook it', async () => {
  const { api, socket } = await renderScreen(<ResultsScreen />, buildOptions());
  await screen.findByText('Ana');
  api.responses[SHEET_ROUTE] = () => new Promise((resolve) => setTimeout(() => resolve(sheet), 1000));
  await socket.emitEvent('changed', { topic: 'results:sierra-open' });
  await advanceTime(10);

  await socket.emitEvent('scores', buildDelta(1));
  await advanceTime(2000);

  expect(screen.getByLabelText(/^Rank: 1, Ben/)).toBeOnTheScreen();
});

test('the keypad scores the first jumper who has no score in the open round', async () => {
  const options = { ...buildOptions(), viewer: buildOrganiser('sierra-open') };
  function DeskRoute() {
    return (
      <CompetitionContext value={options.competition}>
        <ScoreDeskScreen />
      </CompetitionContext>
    );
  }
  const { api } = await renderRoutes({ '[disciplineId]': DeskRoute }, '/accuracy', options);

  for (const name of ['1', '2', 'Save']) fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);

  expect(api.requests.at(-1)?.body).toEqual({
    scores: [{ entrantId: 'Ben', round: 2, isJumpOff: false, value: '12', previousValue: '' }],
  });
});
