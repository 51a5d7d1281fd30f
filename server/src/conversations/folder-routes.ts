import { Folder, FolderInput, IdParams, pageOf } from '@mls/core/contracts';
import { agentOf } from '../accounts/access';
import { NO_CONTENT, type Routes } from '../platform/http/routes';
import { createFolder, deleteFolder, listFolders, renameFolder } from './folders';

export const folderRoutes: Routes = (http, { db }) => {
  http.get(
    '/folders',
    { schema: { summary: 'All folders, by name', response: { 200: pageOf(Folder) } } },
    async (request) => ({
      items: await listFolders(db, agentOf(request).user.id),
      nextCursor: null,
    }),
  );

  http.post(
    '/folders',
    { schema: { summary: 'Create a folder', body: FolderInput, response: { 200: Folder } } },
    (request) => createFolder(db, agentOf(request).user.id, request.body.name),
  );

  http.patch(
    '/folders/:id',
    {
      schema: { summary: 'Rename a folder', params: IdParams, body: FolderInput, response: { 200: Folder } },
    },
    (request) => renameFolder(db, agentOf(request).user.id, request.params.id, request.body.name),
  );

  http.delete(
    '/folders/:id',
    {
      schema: {
        summary: 'Delete a folder, leaving its conversations unfiled',
        params: IdParams,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await deleteFolder(db, agentOf(request).user.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
