import type { ReactElement } from 'react';
import { Text } from '../../ui/text';

export const GUIDANCE_DISCLAIMER =
  'This guidance is general and educational. Materials vary, so inspect them first and adapt the steps if you need to. Safety notes do not replace adult supervision.';

export function GuidanceDisclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {GUIDANCE_DISCLAIMER}
    </Text>
  );
}
