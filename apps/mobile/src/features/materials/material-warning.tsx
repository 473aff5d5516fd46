import { getMaterialWarning, isBannedMaterial } from '@kids-stem/domain';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';

/** The warning for a banned item, or the button cell check for a round metal one. */
export function MaterialWarning({
  materialId,
}: {
  materialId: string | null;
}): ReactElement | null {
  const warning = getMaterialWarning(materialId);
  if (warning === null) return null;
  return isBannedMaterial(materialId) ? (
    <Callout tone="danger" icon={OctagonAlert} title="Not for building" text={warning} />
  ) : (
    <Callout tone="caution" icon={TriangleAlert} text={warning} />
  );
}
