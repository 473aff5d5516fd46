import { emailSchema } from '@kids-stem/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../account';
import { ERROR_TEXT_BY_CODE, getErrorText } from '../../api';
import { useIsOnline } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Hero } from '../../ui/hero';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { useIsCompact } from '../../ui/use-is-compact';
import { usePendingAction } from '../../ui/use-pending-action';
import { OfflineBanner } from './offline-banner';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (normalizedEmail: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { requestCode, hasExpired } = useSession();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const [emailText, setEmailText] = useState(initialEmail);
  const [errorText, setErrorText] = useState<string | null>(null);

  const { isPending, runAction: sendCode } = usePendingAction(async () => {
    const email = emailSchema.safeParse(emailText);
    if (!email.success) return setErrorText('Enter an e-mail like parent@example.com');
    setErrorText(null);
    try {
      await requestCode(email.data);
      onCodeSent(email.data);
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  });

  return (
    <Screen
      hero={
        <Hero color="accentSoft" heightRatio={isCompact ? 0.22 : 0.42}>
          <Illustration name="balloon-racer" discColor="pictureYellow" />
        </Hero>
      }
      footer={
        <>
          {!isOnline && <OfflineBanner />}
          <Column>
            <Button
              label="Send my code"
              isDisabled={!isOnline}
              isLoading={isPending}
              onPress={sendCode}
            />
            <Row justify="space-evenly" gap={12} wrap>
              <TextButton label="Emergency help" onPress={() => router.navigate('/emergency')} />
              <TextButton label="Privacy" onPress={() => router.navigate('/privacy')} />
            </Row>
          </Column>
        </>
      }
    >
      <Column gap={8}>
        <Heading variant="title">Big inventions from everyday stuff</Heading>
        <Text color="textSecondary">
          Grown-ups sign in. We’ll e-mail you a code, so there’s no password.
        </Text>
      </Column>
      {hasExpired && <Callout tone="primary" icon={Clock} text={ERROR_TEXT_BY_CODE.unauthorized} />}
      <TextField
        label="Your e-mail"
        icon={Mail}
        placeholder="parent@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={emailText}
        errorText={errorText}
        onChangeText={setEmailText}
        onSubmitEditing={sendCode}
      />
    </Screen>
  );
}
