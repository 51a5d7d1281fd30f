import { useMutation } from '@tanstack/react-query';
import { deleteAccount } from '@/api/account';
import { Dialog } from '@/components/ui';
import { endSession } from '@/services/session';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteAccount, onSuccess: endSession });
  return (
    <Dialog
      title="Delete your account?"
      text="Your profile, conversations, comps, photos and PDFs will be deleted. This can’t be undone."
      action={{ label: 'Delete account', danger: true, busy: isPending, onPress: mutate }}
      error={error}
      onClose={onClose}
    />
  );
}
