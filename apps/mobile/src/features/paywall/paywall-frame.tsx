import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Hero } from '../../ui/hero';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CloseButton } from '../../ui/screen-header';
import { Heading, Text } from '../../ui/text';
import { BenefitList } from './benefit-list';

// Below this height, divided by the font scale, a fixed footer would cover the plans.
const MIN_FIXED_FOOTER_HEIGHT = 640;

interface PaywallFrameProps {
  title: string;
  text: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The Pro picture, a headline and the benefits, above `children`. */
export function PaywallFrame({ title, text, footer, children }: PaywallFrameProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_HEIGHT;
  return (
    <Screen
      gap={12}
      header={<CloseButton />}
      hero={
        <Hero color="primaryTint" heightRatio={0.22}>
          <Illustration name="pro-group" />
        </Hero>
      }
      footer={isFooterFixed && footer}
    >
      <Column gap={2}>
        <Heading variant="title">{title}</Heading>
        <Text color="textSecondary">{text}</Text>
      </Column>
      <BenefitList />
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
}
