import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThreadView } from '@/components/channels/ThreadView';
import { NoticesScreen } from '@/components/notices/NoticesScreen';
import { useUnreadNoticeCount } from '@/hooks/notices/useNotices';
import { startOutbox } from '@/services/outbox/outbox';
import { pressButton } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition, buildNotice } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const PATH = '/competitions/sierra-open';
const PARTICIPANT = {
  account: null,
  participations: [{ participantId: 'ana', competitionIds: ['sierra-open'], eventId: null, athleteId: null }],
};
const NOTICE = buildNotice();

function renderAsParticipant(element, responses) {
  return renderScreen(element, { competition: buildCompetition(), viewer: PARTICIPANT, responses });
}

describe('Notices', () => {
  async function renderNotices(fields = {}) {
    const app = await renderAsParticipant(<NoticesScreen />, {
      [`GET ${PATH}/notices`]: [{ ...NOTICE, ...fields }],
    });
    await advanceTime(100);
    return app;
  }

  test('a notice that was amended before the confirmation arrived must be confirmed again', async () => {
    const { api } = await renderNotices();
    api.responses[`GET ${PATH}/notices`] = [{ ...NOTICE, version: 2, amendedAt: NOTICE.publishedAt }];
    api.responses[`POST ${PATH}/notices/landing/read`] = new ErrorResponse(409, 'notice_amended');
    await pressButton('Confirm read');

    expect(api.requests).toContainEqual(expect.objectContaining({ body: { version: 1 } }));
    expect(screen.getByText('Amended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm read' })).toBeOnTheScreen();
  });

  test('a refused confirmation is shown as not delivered, and not as read', async () => {
    const { api } = await renderNotices();
    api.responses[`POST ${PATH}/notices/landing/read`] = new ErrorResponse(403, 'reserved');
    await pressButton('Confirm read');

    expect(screen.getByText('Not delivered')).toBeOnTheScreen();
    expect(screen.queryByText(/^Read /)).toBeNull();
  });

  test.each([
    [429, 'rate_limited'],
    [500, 'internal'],
  ])('a confirmation is retried after status %i', async (status, code) => {
    const { api } = await renderNotices();
    const stopOutbox = startOutbox();
    api.responses[`POST ${PATH}/notices/landing/read`] = new ErrorResponse(status, code);
    await pressButton('Confirm read');
    expect(screen.getByText('Sending')).toBeOnTheScreen();

    api.responses[`POST ${PATH}/notices/landing/read`] = {};
    await advanceTime(5000);
    stopOutbox();
    expect(screen.queryByText('Sending')).toBeNull();
    expect(screen.getByText(/^Read /)).toBeOnTheScreen();
  });

  test('only web and mail addresses become links', async () => {
    await renderNotices({ body: 'https://example.org/map desk@example.org file:///notes.txt' });
    expect(screen.getAllByRole('link')).toHaveLength(2);
  });

  test('a long body opens with Show more', async () => {
    await renderNotices({ body: `${'Fly a left-hand pattern. '.repeat(40)}Last sentence.` });
    expect(screen.queryByText(/Last sentence/)).toBeNull();
    await pressButton('Show more');
    expect(screen.getByText(/Last sentence/)).toBeOnTheScreen();
  });

  test('the unread count makes no request for an ended competition', async () => {
    const competition = buildCompetition({ endsAt: NOTICE.publishedAt });
    function UnreadCount() {
      return <Text>{useUnreadNoticeCount(competition)}</Text>;
    }
    const { api, socket } = await renderScreen(<UnreadCount />);
    expect(screen.getByText('0')).toBeOnTheScreen();
    expect([...api.requests, ...socket.requests]).toEqual([]);
  });
});

describe('a thread', () => {
  /** The server refuses the text "Refused" with 403 while `server.isRefusing`. */
  async function renderThread() {
    const server = { messages: [], isRefusing: true };
    const { socket } = await renderAsParticipant(
      <ThreadView channelId="general" participantId="ana" senderRole="participant" />,
      {
        [`GET ${PATH}/channels/general/messages`]: () => [...server.messages],
      },
    );
    socket.handlers.message = (message) => {
      if (server.isRefusing && message.text === 'Refused') return { ok: false, error: { code: 'forbidden' } };
      server.messages.unshift({ ...message, id: message.text, sentAt: new Date().toISOString() });
      return { id: message.text };
    };
    return server;
  }

  async function sendMessage(text) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    await pressButton('Send');
  }

  test('a refused message is not delivered, and the next one is', async () => {
    const server = await renderThread();
    await sendMessage('Refused');
    await sendMessage('Accepted');

    expect(server.messages).toMatchObject([{ text: 'Accepted' }]);
    expect(screen.getByText('Refused')).toBeOnTheScreen();
    expect(screen.getAllByText('Not delivered')).toHaveLength(1);
  });

  test('Retry delivers a refused message', async () => {
    const server = await renderThread();
    await sendMessage('Refused');
    server.isRefusing = false;
    await pressButton('Retry');

    expect(server.messages).toMatchObject([{ text: 'Refused' }]);
    expect(screen.queryByText('Not delivered')).toBeNull();
  });

  test.each([
    ['blank text', '  \n'],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('Send is disabled for %s', async (_name, text) => {
    await renderThread();
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
