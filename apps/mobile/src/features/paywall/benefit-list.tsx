import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const PRO_BENEFITS = [
  'Unlimited scans and Parts Box',
  'Every project your parts can make',
  'Step pictures and safety tips for kids',
  'Broken Toy Rescue',
];

export function BenefitList(): ReactElement {
  return (
    <Column gap={4}>
      {PRO_BENEFITS.map((benefit) => (
        <Row key={benefit} align="flex-start">
          <Icon icon={CircleCheck} color="success" />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
