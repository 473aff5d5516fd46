import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { TitledText } from '../../ui/titled-text';
import { useActivePlan } from './use-active-plan';

export function PlanSummary(): ReactElement {
  const { plan, name, summary } = useActivePlan();
  return (
    <Row gap={12}>
      {plan === 'free' ? (
        <IconTile icon={Package} tone="neutral" />
      ) : (
        <IconTile icon={Sparkles} tone="success" />
      )}
      <TitledText title={name} text={summary} />
    </Row>
  );
}
