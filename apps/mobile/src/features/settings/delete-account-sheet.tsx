import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../account';
import { getErrorText } from '../../api';
import { Callout, ErrorCallout } from '../../ui/callout';
import { ConfirmationSheet } from '../../ui/sheet';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { deleteAccount } = useSession();
  const [errorText, setErrorText] = useState<string | null>(null);

  return (
    <ConfirmationSheet
      title="Delete your account?"
      text="Your parts, projects, scans, rescues and photos are deleted for good, from our server and from this phone."
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      onConfirm={() => deleteAccount().catch((error) => setErrorText(getErrorText(error)))}
      onCancel={onClose}
    >
      <Callout
        tone="caution"
        icon={CreditCard}
        text="This doesn’t cancel a subscription. Cancel it separately in your app store."
      />
      <ErrorCallout text={errorText} />
    </ConfirmationSheet>
  );
}
