import type { ToyRescue } from '@kids-stem/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { PressableCard } from '../../ui/card';
import { formatDate } from '../../ui/format-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { PictureFrame } from '../../ui/picture-frame';
import { ScreenHeader } from '../../ui/screen-header';
import { StateMessage } from '../../ui/state-message';
import { Tag } from '../../ui/tag';
import { Heading } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { GuidanceDisclaimer } from '../information/guidance-disclaimer';
import { StoredImage } from '../photos/stored-image';
import { RescueGate, RescueOfflineScreen } from './rescue-gate';
import { DECISION_LABELS } from './rescue-text';

export function RescueListScreen(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <RescueGate>
      {(rescues) => (isOnline ? <RescueList rescues={rescues} /> : <RescueOfflineScreen />)}
    </RescueGate>
  );
}

function RescueList({ rescues }: { rescues: ToyRescue[] }): ReactElement {
  return (
    <ListScreen
      header={<ScreenHeader title="Toy Rescue" subtitle="For grown-ups" />}
      footer={
        <Button label="Rescue a toy" icon={Wrench} onPress={() => router.navigate('/rescue/new')} />
      }
      listHeader={
        <>
          <StateMessage
            illustration="broken-toy"
            title="Broken toy? Let’s take a look"
            text="Check that it’s safe to open. Then repair it, recycle it or reuse its parts."
          />
          {rescues.length > 0 && <Heading>Past rescues</Heading>}
        </>
      }
      listFooter={<GuidanceDisclaimer />}
      data={rescues}
      keyExtractor={({ id }) => id}
      renderItem={(rescue) => <RescueRow rescue={rescue} />}
    />
  );
}

function RescueRow({ rescue }: { rescue: ToyRescue }): ReactElement {
  const decisionLabel = DECISION_LABELS[rescue.decision];
  const isStopped = rescue.stopConditions.length > 0;
  return (
    <PressableCard
      label={`${rescue.toyName}, ${decisionLabel}${isStopped ? ', don’t open' : ''}`}
      onPress={() => router.navigate(`/rescue/${rescue.id}`)}
    >
      <Row gap={12}>
        <PictureFrame color="surfaceMuted" width={68} height={68}>
          <StoredImage imageKey={rescue.imageKey} fit="cover" />
        </PictureFrame>
        <TitledText title={rescue.toyName} text={formatDate(rescue.createdAt)}>
          <Row gap={4} wrap>
            <Tag
              tone={rescue.decision === 'undecided' ? 'neutral' : 'success'}
              label={decisionLabel}
            />
            {isStopped && <Tag tone="danger" label="Don’t open" />}
          </Row>
        </TitledText>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </PressableCard>
  );
}
