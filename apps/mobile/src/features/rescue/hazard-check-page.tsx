import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Magnet from 'lucide-react-native/icons/magnet';
import Shell from 'lucide-react-native/icons/shell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-text';
import { IconTile } from '../../ui/icon';
import { OptionCard } from '../../ui/option-card';
import { Panel } from '../../ui/panel';
import { TitledText } from '../../ui/titled-text';
import { useIsCompact } from '../../ui/use-is-compact';
import { useSelection } from '../../ui/use-selection';
import { GuidanceDisclaimer } from '../information/guidance-disclaimer';
import { MissingPartAlert } from './missing-part-alert';
import { RescuePage, type RescueProps } from './rescue-page';
import { StopQuestionsPage, type Answers } from './stop-questions-page';

/** In the order of the first entries of a ToyRescue's `hazards`, which start with these titles. */
const REQUIRED_CHECKS = [
  { title: 'Button cells', icon: CircleDot },
  { title: 'Magnets', icon: Magnet },
  { title: 'Springs', icon: Shell },
];

export function HazardCheckPage({ rescue }: RescueProps): ReactElement {
  const isCompact = useIsCompact();
  const [checkedTitles, toggleCheck] = useSelection<string>();
  const [areQuestionsShown, setAreQuestionsShown] = useState(false);
  const [answers, setAnswers] = useState<Answers>({});
  const remainingCount = REQUIRED_CHECKS.length - checkedTitles.length;
  const otherHazards = rescue.hazards.slice(REQUIRED_CHECKS.length);

  if (areQuestionsShown)
    return (
      <StopQuestionsPage
        rescue={rescue}
        answers={answers}
        onChange={setAnswers}
        onBack={() => setAreQuestionsShown(false)}
      />
    );
  return (
    <RescuePage
      rescue={rescue}
      title="Safety check first"
      hasScrollButton
      footer={
        <Button
          label={remainingCount > 0 ? `${formatCount(remainingCount, 'check')} to go` : 'Continue'}
          trailingIcon={remainingCount > 0 ? undefined : ArrowRight}
          isDisabled={remainingCount > 0}
          onPress={() => setAreQuestionsShown(true)}
        />
      }
    >
      {REQUIRED_CHECKS.map(({ title, icon }, index) => {
        const text = rescue.hazards[index]?.replace(`${title}: `, '') ?? '';
        return (
          <OptionCard
            key={title}
            role="checkbox"
            label={`${title}. ${text}`}
            isSelected={checkedTitles.includes(title)}
            onPress={() => toggleCheck(title)}
          >
            {!isCompact && <IconTile icon={icon} tone="caution" size={48} />}
            <TitledText title={title} text={text} />
          </OptionCard>
        );
      })}
      <MissingPartAlert />
      {otherHazards.length > 0 && (
        <Panel tone="caution" icon={TriangleAlert} title="Also watch for">
          <BulletList items={otherHazards} />
        </Panel>
      )}
      <GuidanceDisclaimer />
    </RescuePage>
  );
}
