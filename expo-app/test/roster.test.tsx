import { expect, jest, test } from '@jest/globals';
import { MAX_SHEET_BYTE_COUNT } from '@loadcall/shared/constants/sheets';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { OrganiseScreen } from '@/components/organise/OrganiseScreen';
import { AthleteForm } from '@/components/roster/AthleteForm';
import { EntryImportScreen } from '@/components/roster/import/EntryImportScreen';
import { TeamsScreen } from '@/components/teams/TeamsScreen';
import { addStar } from '@/store/followStore';
import { pressButton } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const mockFileBytes = new Uint8Array([0x50, 0x65, 0xf1, 0x61]).buffer;
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ arrayBuffer: async () => mockFileBytes })) }));

const competition = buildCompetition({ hasAircraft: false });
const PATH = `/competitions/${competition.id}`;
const ATHLETE = {
  id: 'ana',
  name: 'Ana Peña',
  bib: '7',
  delegation: 'Spain',
  classes: ['women'],
  anonymised: false,
  withdrawn: false,
};

function mockPickedFile(size: number) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///entries.csv', name: 'entries.csv', size }] });
}

test('Teams lists the athletes of a sport without teams', async () => {
  const responses = { [`GET ${PATH}/teams`]: [], [`GET ${PATH}/athletes`]: [ATHLETE] };
  await renderScreen(<TeamsScreen />, { competition, responses });

  expect(await screen.findByText('Ana Peña')).toBeOnTheScreen();
});

test('Teams lists starred entries first', async () => {
  const athletes = [ATHLETE, { ...ATHLETE, id: 'zoe', name: 'Zoe Peña' }];
  addStar(competition.id, 'zoe');
  const responses = { [`GET ${PATH}/teams`]: [], [`GET ${PATH}/athletes`]: athletes };
  await renderScreen(<TeamsScreen />, { competition, responses });

  expect((await screen.findAllByText(/Peña$/))[0]).toHaveTextContent('Zoe Peña');
});

test('Organise lists only the steps that are left', async () => {
  const summary = {
    athleteCount: 5,
    teamCount: 1,
    disciplineCount: 0,
    aircraftCount: 0,
    activityCount: 0,
    invitationCodeCount: 0,
  };
  await renderScreen(<OrganiseScreen />, { competition, responses: { [`GET ${PATH}/organise`]: summary } });

  expect(screen.getByText('Add a discipline')).toBeOnTheScreen();
  expect(screen.queryByText('Import athletes')).toBeNull();
});

test('the athlete form sends only the changed fields', async () => {
  const route = `PATCH ${PATH}/athletes/ana`;
  const { api } = await renderScreen(<AthleteForm athlete={ATHLETE} delegations={[]} />, {
    competition,
    responses: { [route]: ATHLETE },
  });
  fireEvent.changeText(screen.getByLabelText('Bib'), '8');
  await advanceTime(10);
  await pressButton('Save');

  expect(api.requests.find((request) => request.route === route)?.body).toEqual({ bib: '8' });
});

test('a picked file is sent as undecoded bytes, and a refusal says how to save it', async () => {
  const route = `POST ${PATH}/entries/import`;
  const { api } = await renderScreen(<EntryImportScreen />, {
    competition,
    responses: { [route]: new ErrorResponse(400, 'sheet_not_utf8') },
  });
  mockPickedFile(mockFileBytes.byteLength);
  await pressButton('Choose a CSV file');
  await pressButton('Next');

  expect(api.requests.find((request) => request.route === route)?.body).toBe(mockFileBytes);
  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('a file over the size limit is refused on the device', async () => {
  await renderScreen(<EntryImportScreen />, { competition });
  mockPickedFile(MAX_SHEET_BYTE_COUNT + 1);
  await pressButton('Choose a CSV file');

  expect(screen.getByText(/up to 5 MB/)).toBeOnTheScreen();
});
