import { CodeRequest, CodeSignIn, PasswordSignIn, Session } from '@mls/core/contracts';
import { NO_CONTENT, type Routes } from '../platform/http/routes';
import { requestCode, signInWithCode, signInWithPassword } from './sign-in';

export const signInRoutes: Routes = (http, services) => {
  http.post(
    '/auth/otp/request',
    { schema: { summary: 'Email a one-time code', body: CodeRequest, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await requestCode(services, body.email);
      return reply.code(204).send();
    },
  );

  http.post(
    '/auth/otp/verify',
    {
      schema: {
        summary: 'Sign in with a code, making the account if it is new',
        body: CodeSignIn,
        response: { 200: Session },
      },
    },
    ({ body }) => signInWithCode(services, body.email, body.code),
  );

  http.post(
    '/auth/password',
    { schema: { summary: 'Sign in with a password', body: PasswordSignIn, response: { 200: Session } } },
    ({ body }) => signInWithPassword(services, body.email, body.password),
  );
};
