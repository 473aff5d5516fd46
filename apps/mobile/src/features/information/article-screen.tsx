import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { BulletList } from '../../ui/bullet-list';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

export interface ArticleSection {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  points: string[];
}

interface ArticleScreenProps {
  title: string;
  introduction: string;
  sections: ArticleSection[];
  /** Shown between the introduction and the sections. */
  children?: ReactNode;
}

export function ArticleScreen({
  title,
  introduction,
  sections,
  children,
}: ArticleScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />} gap={12}>
      <Text color="textSecondary">{introduction}</Text>
      {children}
      {sections.map((section) => (
        <Card key={section.title}>
          <Row gap={12}>
            <IconTile icon={section.icon} tone={section.tone} />
            <Heading variant="subheading">{section.title}</Heading>
          </Row>
          <BulletList items={section.points} />
        </Card>
      ))}
    </Screen>
  );
}
