import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
      header={<PaywallCloseButton />}
      hero={
        <Hero color="picturePurple" heightRatio={0.24}>
          <View style={styles.picture}>
            <Illustration name="pro-group" />
          </View>
        </Hero>
      }
      hasScrollButton={!isFooterFixed}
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

export function PaywallCloseButton(): ReactElement {
  return (
    <View style={styles.closeButton}>
      <CloseButton />
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end' },
  // The scale moves the illustration's transparent margin outside the hero.
  picture: { flex: 1, transform: [{ scale: 1.38 }] },
});
