import { PasswordChange } from '@mls/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { changePassword, requestCode } from '@/api/account';
import { AS_TYPED, CODE_INPUT } from '@/components/account/inputs';
import { Dialog, FormField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface Props {
  email: string;
  onSaved: () => void;
  onClose: () => void;
}

export function PasswordDialog({ email, onSaved, onClose }: Props) {
  const send = useMutation({ mutationFn: () => requestCode(email) });
  const form = useSchemaForm(PasswordChange, { code: '', password: '' }, (values) =>
    changePassword(values).then(onSaved),
  );
  const step = send.isSuccess
    ? {
        text: `We sent a code to ${email}.`,
        action: { label: 'Save', busy: form.busy, onPress: form.submit },
      }
    : {
        text: `First we’ll email a code to ${email}, to be sure it’s you.`,
        action: { label: 'Send code', busy: send.isPending, onPress: send.mutate },
      };
  return (
    <Dialog title="Set a password" {...step} error={send.error ?? form.error} onClose={onClose}>
      {send.isSuccess && (
        <>
          <FormField form={form} name="code" {...CODE_INPUT} autoFocus />
          <FormField
            form={form}
            name="password"
            label="New password"
            {...AS_TYPED}
            secureTextEntry
            autoComplete="new-password"
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </Dialog>
  );
}
