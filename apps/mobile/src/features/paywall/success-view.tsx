import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CelebrationPicture } from '../../ui/celebration-picture';
import { Illustration } from '../../ui/illustration';
import { Divider } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useGoBack } from '../../ui/use-go-back';
import { BenefitList } from './benefit-list';
import { PlanSummary } from './plan-summary';
import { SubscriptionReminder } from './subscription-reminder';

const TITLE = 'Welcome to Pro!';

export function SuccessView({ wasSubscriber }: { wasSubscriber: boolean }): ReactElement {
  const goBack = useGoBack();
  useAnnouncement(TITLE);

  return (
    <Screen footer={<Button label="Continue" onPress={goBack} />}>
      <View style={styles.content}>
        <CelebrationPicture>
          <Illustration name="balloon-racer" />
        </CelebrationPicture>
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
});
