import { createTransport } from 'nodemailer';
import { AppError } from './errors';
import type { Log } from './log';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

/** Short enough that the agent hears of a dead mail server before the app gives up on the call. */
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 6000 };

/** Sends by SMTP, or prints to the terminal when no SMTP_URL is set. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: Log): SendMail {
  if (!SMTP_URL) {
    return ({ to, subject }) => {
      console.log(`Mail to ${to}: ${subject}`);
      return Promise.resolve();
    };
  }
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUTS }, { from: MAIL_FROM });
  return async (mail) => {
    try {
      await transport.sendMail(mail);
    } catch (error) {
      log.error({ err: error }, 'mail could not be sent');
      throw new AppError('unavailable', 'The email could not be sent. Try again in a moment.');
    }
  };
}
