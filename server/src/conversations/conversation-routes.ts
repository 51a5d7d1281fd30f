import {
  Conversation,
  ConversationFilter,
  ConversationInput,
  IdParams,
  pageOf,
  Timestamp,
} from '@mls/core/contracts';
import { z } from 'zod';
import { agentOf } from '../accounts/access';
import { NO_CONTENT, type Routes } from '../platform/http/routes';
import {
  createConversation,
  deleteConversation,
  listConversations,
  requireConversation,
  updateConversation,
} from './conversations';

const ListQuery = ConversationFilter.extend({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([Timestamp, z.uuid()]))
    .optional(),
});

export const conversationRoutes: Routes = (http, { db }) => {
  http.get(
    '/conversations',
    {
      schema: {
        summary: 'Conversations, by last activity',
        querystring: ListQuery,
        response: { 200: pageOf(Conversation) },
      },
    },
    (request) => listConversations(db, agentOf(request), request.query),
  );

  http.post(
    '/conversations',
    { schema: { summary: 'Start a conversation', body: ConversationInput, response: { 200: Conversation } } },
    (request) => createConversation(db, agentOf(request), request.body),
  );

  http.get(
    '/conversations/:id',
    { schema: { summary: 'One conversation', params: IdParams, response: { 200: Conversation } } },
    (request) => requireConversation(db, agentOf(request), request.params.id),
  );

  http.patch(
    '/conversations/:id',
    {
      schema: {
        summary: 'Rename or file a conversation',
        params: IdParams,
        body: ConversationInput,
        response: { 200: Conversation },
      },
    },
    (request) => updateConversation(db, agentOf(request), request.params.id, request.body),
  );

  http.delete(
    '/conversations/:id',
    {
      schema: {
        summary: 'Delete a conversation with its comp sets, photos and PDFs',
        params: IdParams,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await deleteConversation(db, agentOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
};
