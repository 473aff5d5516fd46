import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { NumberedList } from '../../ui/numbered-list';
import { Heading, Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { useGoBack } from '../../ui/use-go-back';
import { GuidanceDisclaimer } from '../information/guidance-disclaimer';
import { StopPanel } from './decision-page';
import { RescuePage, type RescueProps } from './rescue-page';

const PROFESSIONAL_REPAIR_STEPS = [
  'Look up the toy’s name with the word “recall”. A recalled toy goes back through the recall.',
  'Ask the maker or the shop. It may still be under warranty.',
  'Take it to an electronics repair shop, unopened, and tell them what you noticed.',
];

export interface OutcomeProps extends RescueProps {
  onChangeDecision: () => void;
}

interface OutcomePageProps extends OutcomeProps {
  title: string;
  /** The default is a button that leaves the rescue. */
  footer?: ReactNode;
  children: ReactNode;
}

export function OutcomePage({
  rescue,
  onChangeDecision,
  title,
  footer,
  children,
}: OutcomePageProps): ReactElement {
  const goBack = useGoBack();
  return (
    <RescuePage
      rescue={rescue}
      title={title}
      footer={footer ?? <Button label="Done" onPress={goBack} />}
    >
      {rescue.stopConditions.length > 0 && <StopPanel rescue={rescue} />}
      {children}
      <TextButton label="Change my decision" onPress={onChangeDecision} />
      <GuidanceDisclaimer />
    </RescuePage>
  );
}

export function RepairPage(props: OutcomeProps): ReactElement {
  const { symptoms, symptom, reassemblySteps, stopConditions } = props.rescue;
  if (stopConditions.length > 0) {
    return (
      <OutcomePage {...props} title="Get it repaired">
        <InstructionCard title="Ask a professional" steps={PROFESSIONAL_REPAIR_STEPS} />
      </OutcomePage>
    );
  }

  return (
    <OutcomePage {...props} title="Let’s repair it">
      <Text color="textSecondary">Try the fixes in order, and stop when it works.</Text>
      {symptoms
        .filter(({ id }) => symptom === null || id === symptom)
        .map(({ id, label, fixes }) => (
          <InstructionCard key={id} title={label} steps={fixes} />
        ))}
      <InstructionCard title="Put it back together" steps={reassemblySteps} />
    </OutcomePage>
  );
}

export function RecyclePage(props: OutcomeProps): ReactElement {
  return (
    <OutcomePage {...props} title="Recycle it right">
      {props.rescue.recyclingGuidance.map(({ piece, instruction }) => (
        <Card key={piece} gap={8}>
          <Row gap={12}>
            <IconTile icon={Recycle} tone="success" size={36} />
            <Heading variant="subheading">{piece}</Heading>
          </Row>
          <Text>{instruction}</Text>
        </Card>
      ))}
    </OutcomePage>
  );
}

function InstructionCard({ title, steps }: { title: string; steps: string[] }): ReactElement {
  return (
    <Card>
      <Heading variant="subheading">{title}</Heading>
      <NumberedList items={steps} />
    </Card>
  );
}
