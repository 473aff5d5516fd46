import type { ReactElement } from 'react';
import { usePlan } from '../../account';
import { Row } from '../../ui/layout';
import { CloseButton } from '../../ui/screen-header';
import { Tag } from '../../ui/tag';
import { formatScanCounter } from './scan-counter';

export function ScanHeader(): ReactElement {
  const { remainingScanCount } = usePlan();
  return (
    <Row>
      <CloseButton />
      <Row fill justify="flex-end">
        <Tag tone="primary" label={formatScanCounter(remainingScanCount)} />
      </Row>
    </Row>
  );
}
