import { Client } from './client';
import type { useMailbox } from './mailbox';

/** Signs in as a user does, with a code from the mailbox. */
export async function signIn(url: string, mailbox: ReturnType<typeof useMailbox>, email: string) {
  const visitor = new Client(url);
  await visitor.post('/auth/otp/request', { email });
  const { body } = await visitor.post('/auth/otp/verify', { email, code: mailbox.codeFor(email) });
  return new Client(url, body.token);
}
