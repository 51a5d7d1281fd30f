import { type Folder, FolderInput } from '@mls/core/contracts';
import { saveFolder } from '@/services/conversations';
import { NameDialog } from './NameDialog';

interface Props {
  /** The folder to rename; without one, a folder is created. */
  folder?: Folder;
  onSaved?: (folder: Folder) => unknown;
  onClose: () => void;
}

export function FolderDialog({ folder, onSaved, onClose }: Props) {
  return (
    <NameDialog
      title={folder ? 'Rename folder' : 'New folder'}
      label="Folder name"
      schema={FolderInput}
      name={folder?.name}
      onSave={(name) => saveFolder(name, folder?.id).then(onSaved)}
      onClose={onClose}
    />
  );
}
