import { PasswordChange, ProfileInput, User } from '@mls/core/contracts';
import { NO_CONTENT, type Routes } from '../platform/http/routes';
import { accountOf, tokenOf } from './access';
import { deleteAccount, describeUser, updateUser } from './accounts';
import { endSession } from './sessions';
import { changePassword } from './sign-in';

export const accountRoutes: Routes = (http, services) => {
  http.get('/me', { schema: { summary: 'The signed-in user', response: { 200: User } } }, (request) =>
    describeUser(services, accountOf(request).user.id),
  );

  http.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileInput, response: { 200: User } } },
    async (request) => {
      const { id } = accountOf(request).user;
      await updateUser(services.db, id, request.body);
      return describeUser(services, id);
    },
  );

  http.put(
    '/me/password',
    {
      schema: {
        summary: 'Set the password, with an emailed code',
        body: PasswordChange,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await changePassword(services, accountOf(request).user, {
        ...request.body,
        keptToken: tokenOf(request),
      });
      return reply.code(204).send();
    },
  );

  http.delete(
    '/me',
    { schema: { summary: 'Delete the account and all that it owns', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(services.db, accountOf(request));
      return reply.code(204).send();
    },
  );

  http.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(services.db, tokenOf(request));
      return reply.code(204).send();
    },
  );
};
