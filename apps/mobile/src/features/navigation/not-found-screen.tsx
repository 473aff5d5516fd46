import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useHomeHref } from '../../ui/use-home-href';

export function NotFoundScreen(): ReactElement {
  const homeHref = useHomeHref();
  return (
    <Screen>
      <StateMessage
        illustration="empty-box"
        title="There’s nothing here"
        text="It may have been deleted, or the link may be out of date."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo(homeHref)} />
      </StateMessage>
    </Screen>
  );
}
