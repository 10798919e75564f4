import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { LANGUAGES } from '@loadcall/shared/constants/languages';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { createAdministrator } from '../../test/factories';
import { buildSignInMail } from '../src/services/signInMail';
import { createSmtpMailer } from '../src/services/smtpMailer';
import { startSharedServer } from './sharedServer';

const REJECTED_EMAIL = 'rejected@example.org';

const receivedMails = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address === REJECTED_EMAIL ? new Error('Mailbox is full') : null),
  async onData(stream, _session, done) {
    receivedMails.push(await PostalMime.parse(await buffer(stream)));
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const mailer = createSmtpMailer(
  `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  'Meet <meet@example.org>',
);
const server = await startSharedServer({ services: { mailer } });

async function requestMail(email, language = 'en') {
  await createAdministrator(server, email);
  await server.follower.post('/auth/code', { email, language });
  return vi.waitUntil(() => receivedMails.find(({ to }) => to[0].address === email), 10_000);
}

test('the code that arrives over SMTP signs in', async () => {
  const mail = await requestMail('ana@example.org');
  const code = mail.text.match(/^[A-Z0-9]{10}$/m)[0];
  expect(await server.follower.post('/auth/login', { email: 'ana@example.org', code })).toHaveProperty(
    'token',
  );
});

test('the mail comes from the configured sender', async () => {
  expect((await requestMail('ben@example.org')).from).toEqual({ name: 'Meet', address: 'meet@example.org' });
});

test('the mail is in the requested language', async () => {
  expect((await requestMail('cem@example.org', 'ar')).subject).toBe('رمز تسجيل الدخول إلى Loadcall');
});

test('an SMTP failure is logged and not revealed to the client', async () => {
  await createAdministrator(server, REJECTED_EMAIL);
  expect((await server.follower.send('POST', '/auth/code', { email: REJECTED_EMAIL })).status).toBe(202);
  await vi.waitFor(() => expect(server.logLines.join()).toContain('Mailbox is full'), 10_000);
});

test('every language has its own text', () => {
  const texts = LANGUAGES.map((language) => buildSignInMail('ana@example.org', 'ACDEFGHJKM', language).text);
  expect(new Set(texts).size).toBe(LANGUAGES.length);
});
