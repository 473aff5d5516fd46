import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useIsCompact } from '../../ui/use-is-compact';
import { CautionLayout } from './caution-layout';
import { formatSupply, listSupplies, type StepProps } from './step-content';
import { StepText } from './step-text';
import { SubstituteNotes } from './substitute-notes';

/** The free plan's layout: the step's summary in large type. */
export function TextStep({ project, step }: StepProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const supplies = listSupplies({ project, step });

  return (
    <>
      <CautionLayout step={step}>
        <View style={[styles.card, isCompact && styles.compactCard]}>
          <Row
            gap={12}
            accessible
            role="group"
            aria-label={`Step ${step.n} of ${project.steps.length}`}
          >
            <View style={[styles.number, isCompact && styles.compactNumber]}>
              <Text
                variant={isCompact ? 'heading' : 'display'}
                color="onPrimary"
                allowFontScaling={false}
              >
                {step.n}
              </Text>
            </View>
            <Text variant="subheading" color="textSecondary">
              of {project.steps.length} steps
            </Text>
          </Row>
          <Heading variant={isCompact ? 'heading' : 'title'}>{step.title}</Heading>
          <StepText text={step.text} variant={isCompact ? 'guide' : 'guideLarge'} />
        </View>
      </CautionLayout>
      <SubstituteNotes project={project} step={step} />
      {supplies.length > 0 && (
        <Card gap={8}>
          <Heading variant="subheading">For this step</Heading>
          <Row wrap>
            {supplies.map((supply, index) => (
              <View key={index} style={styles.supply}>
                <Text variant="bodyStrong">{formatSupply(supply)}</Text>
              </View>
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 16, padding: 24, borderRadius: radii.hero, backgroundColor: colors.infoTint },
  compactCard: { gap: 8, padding: 16 },
  number: {
    width: 72,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 0 ${colors.primaryEdge}`,
  },
  compactNumber: { width: 40, height: 38, borderRadius: 12 },
  supply: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
