import { MotiView } from 'moti';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Illustration } from '../../ui/illustration';
import { Divider } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useGoBack } from '../../ui/use-go-back';
import { Confetti } from '../completion/confetti';
import { BenefitList } from './benefit-list';
import { PlanSummary } from './plan-summary';
import { SubscriptionReminder } from './subscription-reminder';

const TITLE = 'Welcome to Pro!';

export function SuccessView({ wasSubscriber }: { wasSubscriber: boolean }): ReactElement {
  const { device } = useServices();
  const goBack = useGoBack();
  const pictureHeight = Math.min(240, useWindowDimensions().height * 0.25);
  useAnnouncement(TITLE);
  useEffect(() => device.playHaptic('success'), [device]);

  return (
    <Screen footer={<Button label="Continue" onPress={goBack} />}>
      <View style={styles.content}>
        <MotiView
          from={{ scale: 0.6 }}
          animate={{ scale: 1 }}
          style={[styles.picture, { height: pictureHeight }]}
        >
          <Illustration name="balloon-racer" discColor="accentSoft" />
          <Confetti />
        </MotiView>
        <Heading variant="title" align="center">
          {TITLE}
        </Heading>
        {wasSubscriber && <SubscriptionReminder />}
        <Card>
          <PlanSummary />
          <Divider />
          <BenefitList />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  picture: { aspectRatio: 4 / 3, alignSelf: 'center' },
});
