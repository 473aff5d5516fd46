import { formatCoverImageKey } from '@kids-stem/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Blocks from 'lucide-react-native/icons/blocks';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Recycle from 'lucide-react-native/icons/recycle';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Panel } from '../../ui/panel';
import { PictureFrame } from '../../ui/picture-frame';
import { TitledText } from '../../ui/titled-text';
import { useIsCompact } from '../../ui/use-is-compact';
import { useIsTextLarge } from '../../ui/use-is-text-large';
import { StoredImage } from '../photos/stored-image';
import { RescuePage, type RescueProps } from './rescue-page';
import { DECISION_LABELS, STOP_CONDITION_TEXT } from './rescue-text';
import { useRescueRequest } from './use-rescues';

const REPAIR_OPTION = {
  value: 'repair',
  icon: Wrench,
  tone: 'primary',
  text: 'Try the fixes, simplest first, and put it back together.',
} as const;
const RECYCLE_OPTION = {
  value: 'recycle',
  icon: Recycle,
  tone: 'success',
  text: 'See where each piece goes.',
} as const;
const REUSE_OPTION = {
  value: 'reuse',
  icon: Blocks,
  tone: 'caution',
  text: 'Save its good parts for a new invention.',
} as const;
const PROFESSIONAL_REPAIR_OPTION = {
  ...REPAIR_OPTION,
  text: 'Take it to a professional, unopened.',
} as const;

interface DecisionPageProps extends RescueProps {
  onBack?: () => void;
  onNext: () => void;
}

export function DecisionPage({ rescue, onBack, onNext }: DecisionPageProps): ReactElement {
  const { sendRequest, errorText } = useRescueRequest();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const [decision, setDecision] = useState(rescue.decision);
  const isStopped = rescue.stopConditions.length > 0;
  const options = [
    isStopped ? PROFESSIONAL_REPAIR_OPTION : REPAIR_OPTION,
    RECYCLE_OPTION,
    ...(rescue.candidateParts.length > 0 ? [REUSE_OPTION] : []),
  ];

  async function saveDecision(): Promise<void> {
    if (await sendRequest((api) => api.updateToyRescue(rescue.id, { decision }))) onNext();
  }

  return (
    <RescuePage
      rescue={rescue}
      title={isStopped ? 'Stopped for safety' : 'What will you do?'}
      onBack={onBack}
      errorText={errorText}
      footer={
        <Button
          label="Continue"
          trailingIcon={ArrowRight}
          isDisabled={decision === 'undecided'}
          onPress={saveDecision}
        />
      }
    >
      {isStopped && <StopPanel rescue={rescue} />}
      {!isStopped && !isCompact && (
        <PictureFrame color="pictureYellow" radius="hero" flexGrow={1} maxHeight={260}>
          <StoredImage imageKey={formatCoverImageKey('toys', rescue.toyType)} />
        </PictureFrame>
      )}
      <Column gap={12} role="radiogroup">
        {options.map(({ value, icon, tone, text }) => (
          <OptionCard
            key={value}
            role="radio"
            label={`${DECISION_LABELS[value]}. ${text}`}
            isSelected={value === decision}
            onPress={() => setDecision(value)}
          >
            <TitledText title={DECISION_LABELS[value]} text={text} />
            {!isTextLarge && <IconTile icon={icon} tone={tone} size={56} />}
          </OptionCard>
        ))}
      </Column>
    </RescuePage>
  );
}

export function StopPanel({ rescue }: RescueProps): ReactElement {
  return (
    <Panel tone="danger" icon={OctagonAlert} title="Don’t open this toy">
      <BulletList
        items={[
          ...rescue.stopConditions.map((condition) => STOP_CONDITION_TEXT[condition].reason),
          'Switch it off and keep it away from children.',
        ]}
      />
    </Panel>
  );
}
