import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { shareAsync } from 'expo-sharing';
import { DocumentScreen } from '@/components/documents/DocumentScreen';
import { DocumentsScreen } from '@/components/documents/DocumentsScreen';
import { SavedDocumentSync } from '@/components/documents/SavedDocumentSync';
import { CompetitionContext } from '@/hooks/competition/useCompetition';
import { cacheCompetition } from '@/services/api/records';
import { sanitizeFileName } from '@/services/files/sharedFile';
import { addSavedDocument } from '@/store/savedDocumentStore';
import { bytesByUri } from './support/fakeFileSystem';
import { postMessage } from './support/fakeWebView';
import { buildCompetition } from './support/records';
import { advanceTime, renderRoutes, renderScreen } from './support/renderApp';

jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => require('./support/fakeWebView'));
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  return Object.assign(this, { downloaded: true, localUri: 'file:///app/page.html' });
});

const RENDERER_PAGE = '<script>renderer</script>';
const PDF_BYTES = Buffer.from('%PDF-1.7');
const SAVED_URI = 'file:///document/documents/file-1';

const competition = buildCompetition();
const listPath = `/competitions/${competition.id}/documents`;
const document = {
  id: 'bulletin',
  competitionId: competition.id,
  title: 'Bulletin 1',
  mimeType: 'application/pdf',
  byteCount: 240_000,
  url: `/api${listPath}/files/file-1`,
  publishedAt: '2026-05-11T23:30:00Z',
  reserved: false,
};
const responses = {
  [`GET ${listPath}`]: [document],
  [`GET ${listPath}/files/file-1`]: PDF_BYTES,
  [`GET ${listPath}/files/file-2`]: PDF_BYTES,
};

beforeEach(() => {
  postMessage.mockClear();
  bytesByUri.clear();
  bytesByUri.set('file:///app/page.html', Buffer.from(RENDERER_PAGE));
});

function saveDocument() {
  addSavedDocument(document);
  bytesByUri.set(SAVED_URI, PDF_BYTES);
}

function listSavedUris() {
  return [...bytesByUri.keys()].filter((uri) => uri.startsWith('file:///document/'));
}

async function openViewer(options = {}) {
  const Viewer = () => (
    <CompetitionContext value={competition}>
      <DocumentScreen />
    </CompetitionContext>
  );
  await renderRoutes({ '[documentId]': Viewer }, '/bulletin', { responses, ...options });
  await advanceTime(10);
}

async function sendRendererEvent(type: string) {
  fireEvent(screen.getByLabelText('Bulletin 1'), 'message', {
    nativeEvent: { data: JSON.stringify({ type }) },
  });
  await advanceTime(0);
}

test("a row shows the type, the venue's date and the size", async () => {
  await renderScreen(<DocumentsScreen />, { competition, responses });
  expect(screen.getByText('PDF · 12 May · 240 kB')).toBeOnTheScreen();
});

test('opening a document saves its file', async () => {
  await openViewer();
  expect(bytesByUri.get(SAVED_URI)).toEqual(PDF_BYTES);
});

test('a saved PDF opens offline in the bundled renderer', async () => {
  saveDocument();
  await openViewer({ isOffline: true });

  await sendRendererEvent('ready');

  expect(screen.getByLabelText('Bulletin 1')).toHaveProp('source', { html: RENDERER_PAGE });
  expect(postMessage).toHaveBeenCalledWith(
    JSON.stringify({ type: 'open', base64: PDF_BYTES.toString('base64') }),
  );
});

test('a PDF that the renderer cannot open goes to the share sheet', async () => {
  await openViewer();
  await sendRendererEvent('failed');

  fireEvent.press(screen.getByRole('button', { name: 'Open file' }));
  await advanceTime(10);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Bulletin 1.pdf', {
    mimeType: 'application/pdf',
  });
});

test('the replacement of a saved document is downloaded in its place', async () => {
  saveDocument();
  const replacedDocument = { ...document, url: `/api${listPath}/files/file-2` };

  await renderScreen(<DocumentsScreen />, {
    competition,
    responses: { ...responses, [`GET ${listPath}`]: [replacedDocument] },
  });

  expect(listSavedUris()).toEqual(['file:///document/documents/file-2']);
});

test('a saved document that is no longer listed is deleted', async () => {
  saveDocument();
  await renderScreen(<DocumentsScreen />, { competition, responses: { [`GET ${listPath}`]: [] } });
  expect(listSavedUris()).toEqual([]);
});

test('a saved document that is removed while another screen is open is deleted', async () => {
  saveDocument();
  const { api, socket } = await renderScreen(<SavedDocumentSync />, { competition, responses });
  await advanceTime(10);
  expect(listSavedUris()).toEqual([SAVED_URI]);

  api.responses[`GET ${listPath}`] = [];
  await socket.emitEvent('changed', { topic: `documents:${competition.id}` });
  await advanceTime(10);

  expect(listSavedUris()).toEqual([]);
});

test.each([
  ['documents', []],
  ['results', [SAVED_URI]],
])("reserving %s leaves a follower's files as %j", async (section, expectedUris) => {
  saveDocument();
  await renderScreen(<DocumentsScreen />, { competition, responses });
  cacheCompetition(competition);

  await act(async () => cacheCompetition({ ...competition, reservedSections: [section] }));

  expect(listSavedUris()).toEqual(expectedUris);
});

test.each([
  ['../../Výsledky: 1/2.csv', 'Výsledky 1 2.csv'],
  ['???.pdf', 'Loadcall.pdf'],
  [`${'ب'.repeat(200)}.pdf`, `${'ب'.repeat(60)}.pdf`],
])('the file name %s is shared as %s', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
