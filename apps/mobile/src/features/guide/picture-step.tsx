import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { CONCEPTS } from '../projects/concepts';
import { CautionLayout } from './caution-layout';
import { formatSupply, listSupplies, type StepProps, type Supply } from './step-content';
import { StepInstruction } from './step-instruction';
import { StepPicture } from './step-picture';
import { SubstituteNotes } from './substitute-notes';

/** Pro's layout: one large picture with a parts inset, and the detailed text. */
export function PictureStep({
  project,
  step,
  imageKey,
}: StepProps & { imageKey: string }): ReactElement {
  const supplies = listSupplies({ project, step });
  return (
    <>
      <CautionLayout step={step}>
        <StepPicture
          imageKey={imageKey}
          signedUrl={step.imageUrl}
          description={step.imageHint}
          color={CONCEPTS[project.conceptId].pictureColor}
        >
          {supplies.length > 0 && <SupplyInset supplies={supplies} />}
        </StepPicture>
        <StepInstruction
          stepNumber={step.n}
          stepCount={project.steps.length}
          title={step.title}
          text={step.text}
        />
      </CautionLayout>
      <SubstituteNotes project={project} step={step} />
    </>
  );
}

function SupplyInset({ supplies }: { supplies: Supply[] }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`For this step: ${supplies.map(formatSupply).join(', ')}`}
      style={styles.inset}
    >
      {supplies.map(({ id, quantity }, index) => (
        <Row key={index} gap={2}>
          <MaterialPicture materialId={id} size={38} hasBackground={false} />
          {quantity !== null && (
            <Text variant="subheading" color="onAccent" maxFontSizeMultiplier={1.3}>
              ×{quantity}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  inset: {
    zIndex: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    margin: 10,
    marginBottom: -14,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.button,
    backgroundColor: colors.onPrimary,
  },
}));
