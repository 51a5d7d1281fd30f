import type { Folder } from '@mls/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FolderDialog } from '@/components/home/FolderDialog';
import { StatusBanner } from '@/components/shell/StatusBanner';
import {
  Button,
  Dialog,
  EmptyState,
  ErrorState,
  IconButton,
  Inline,
  Loading,
  Row,
  Screen,
  Stack,
} from '@/components/ui';
import { useFolders } from '@/hooks/useFolders';
import { deleteFolder } from '@/services/conversations';

export function FoldersScreen() {
  const { folders, isPending, error, refetch } = useFolders();
  const [naming, setNaming] = useState<{ folder?: Folder }>();
  const [deleting, setDeleting] = useState<Folder>();

  const withoutFolders = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <EmptyState
      icon="folder-open-outline"
      title="No folders yet"
      text="Keep each client’s or neighborhood’s conversations together."
    />
  );

  return (
    <Screen
      title="Folders"
      banner={<StatusBanner />}
      footer={<Button icon="add" label="New folder" onPress={() => setNaming({})} />}
    >
      {folders.length === 0 ? (
        isPending ? (
          <Loading />
        ) : (
          withoutFolders
        )
      ) : (
        <Stack>
          {folders.map((folder) => (
            <Row
              key={folder.id}
              icon="folder-outline"
              label={folder.name}
              trailing={
                <Inline>
                  <IconButton
                    icon="create-outline"
                    tone="secondary"
                    label={`Rename ${folder.name}`}
                    onPress={() => setNaming({ folder })}
                  />
                  <IconButton
                    icon="trash-outline"
                    tone="secondary"
                    label={`Delete ${folder.name}`}
                    onPress={() => setDeleting(folder)}
                  />
                </Inline>
              }
            />
          ))}
        </Stack>
      )}
      {naming && <FolderDialog {...naming} onClose={() => setNaming(undefined)} />}
      {deleting && <DeleteFolderDialog folder={deleting} onClose={() => setDeleting(undefined)} />}
    </Screen>
  );
}

function DeleteFolderDialog({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteFolder(folder.id),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={`Delete “${folder.name}”?`}
      text="Its conversations are kept, under Unfiled."
      action={{ label: 'Delete', danger: true, busy: isPending, onPress: mutate }}
      error={error}
      onClose={onClose}
    />
  );
}
