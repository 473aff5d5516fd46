import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@kids-stem/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../account';
import { getErrorText } from '../../api';
import { useIsOnline } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { BackButton } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { usePendingAction } from '../../ui/use-pending-action';
import { OfflineBanner } from './offline-banner';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { signIn, requestCode } = useSession();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [codeText, setCodeText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  useHardwareBack(onBack);

  const { isPending, runAction: submitCode } = usePendingAction(async () => {
    const code = signInCodeSchema.safeParse(codeText);
    if (!code.success)
      return setErrorText(`Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`);
    setErrorText(null);
    await signIn({ email, code: code.data }).catch((error) => setErrorText(getErrorText(error)));
  });

  async function resendCode(): Promise<void> {
    try {
      await requestCode(email);
      restartCountdown();
      setCodeText('');
      setErrorText(null);
      showToast({ text: 'We sent a new code.' });
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Screen
      header={<BackButton onPress={onBack} />}
      footer={
        <>
          {!isOnline && <OfflineBanner />}
          <Button
            label="Sign in"
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={submitCode}
          />
        </>
      }
    >
      <Column gap={8} align="center">
        <IconTile icon={MailCheck} size={72} />
        <Heading variant="title" align="center">
          Check your e-mail
        </Heading>
      </Column>
      <Column>
        <Text color="textSecondary" align="center">
          We sent a 10-minute code to
        </Text>
        <Text variant="bodyStrong" align="center">
          {email}
        </Text>
      </Column>
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        isNumeric
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={codeText}
        errorText={errorText}
        onChangeText={setCodeText}
        onSubmitEditing={submitCode}
      />
      <TextButton
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        isDisabled={remainingSeconds > 0 || !isOnline}
        onPress={resendCode}
      />
    </Screen>
  );
}
