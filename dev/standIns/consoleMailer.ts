import type { Mailer } from '../../server/src/services/mail';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};
