import type { CatalogProjectResponse, MessLevel } from '@kids-stem/domain';
import Atom from 'lucide-react-native/icons/atom';
import Hand from 'lucide-react-native/icons/hand';
import Images from 'lucide-react-native/icons/images';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { usePlan } from '../../account';
import { BulletList } from '../../ui/bullet-list';
import { Callout } from '../../ui/callout';
import { Column, Row } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { Heading, Text } from '../../ui/text';
import { GuidanceDisclaimer } from '../information/guidance-disclaimer';
import { useOpenPaywall } from '../paywall/use-open-paywall';
import { ProjectFacts } from '../projects/project-facts';
import { ToolList } from '../projects/tool-list';
import { MaterialList } from './material-list';

const MESS_LABELS: Record<MessLevel, string> = {
  low: 'Tidy',
  medium: 'A bit messy',
  high: 'Messy',
};

export function ProjectOverview({ project }: { project: CatalogProjectResponse }): ReactElement {
  const { hasDetailedGuides } = usePlan().limits;
  const openPaywall = useOpenPaywall();

  return (
    <>
      <Column gap={12}>
        <Row wrap justify="space-between">
          <Heading variant="title">{project.title}</Heading>
          {project.adultRequired && <Tag tone="caution" icon={Hand} label="Adult needed" />}
        </Row>
        <ProjectFacts project={project}>
          <Tag icon={ListOrdered} label={`${project.steps.length} steps`} />
          <Tag icon={Sparkles} label={MESS_LABELS[project.messLevel]} />
        </ProjectFacts>
      </Column>
      <Panel tone="primary" icon={Atom} title={project.conceptTitle}>
        <Text>{project.concept}</Text>
      </Panel>
      <MaterialList materials={project.materials} />
      <ToolList toolIds={project.toolIds} />
      {project.safetyNotes.length > 0 && (
        <Panel tone="caution" icon={ShieldCheck} title="Safety notes">
          <BulletList items={project.safetyNotes} />
        </Panel>
      )}
      {!hasDetailedGuides && (
        <Callout
          tone="primary"
          icon={Images}
          title="A picture for every step"
          text="Your free guide has all the steps in words. Pro adds pictures and more detail."
          onPress={() => openPaywall('guide_pictures')}
        />
      )}
      <GuidanceDisclaimer />
    </>
  );
}
