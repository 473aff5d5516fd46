import { MAX_QUANTITY, MIN_QUANTITY, quantitySchema } from '@kids-stem/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { fontFamilies, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ITEM_ERROR_TEXT } from './material-text';

const INPUT_WIDTH = 34;
const MAX_FONT_SCALE = 2;

interface QuantityStepperProps {
  /** The item that is counted, for screen readers. */
  itemName: string;
  quantity: number;
  /** Receives only valid quantities. */
  onChange: (quantity: number) => void;
}

/** Minus and plus buttons around a number that can also be typed. */
export function QuantityStepper({
  itemName,
  quantity,
  onChange,
}: QuantityStepperProps): ReactElement {
  const styles = useStyles();
  const showToast = useShowToast();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isInputEmpty, setIsInputEmpty] = useState(false);
  const canDecrease = quantity > MIN_QUANTITY;
  const canIncrease = quantity < MAX_QUANTITY;

  function changeQuantity(newQuantity: number): void {
    setIsInputEmpty(false);
    onChange(newQuantity);
  }

  function changeText(text: string): void {
    if (text.trim() === '') return setIsInputEmpty(true);
    const typedQuantity = quantitySchema.safeParse(Number(text.normalize('NFKC')));
    if (typedQuantity.success) changeQuantity(typedQuantity.data);
    else showToast({ text: ITEM_ERROR_TEXT.invalid_quantity });
  }

  return (
    <View style={styles.stepper}>
      <Touchable
        label={`Fewer: ${itemName}`}
        disabled={!canDecrease}
        onPress={() => changeQuantity(quantity - 1)}
        style={styles.button}
      >
        <Icon icon={Minus} size={18} color={canDecrease ? 'text' : 'control'} />
      </Touchable>
      <TextInput
        aria-label={`Quantity: ${itemName}`}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={isInputEmpty ? '' : String(quantity)}
        onChangeText={changeText}
        onBlur={() => setIsInputEmpty(false)}
        style={[styles.input, { width: INPUT_WIDTH * Math.max(1, fontScale) }]}
      />
      <Touchable
        label={`More: ${itemName}`}
        disabled={!canIncrease}
        onPress={() => changeQuantity(quantity + 1)}
        style={styles.button}
      >
        <Icon icon={Plus} size={18} color={canIncrease ? 'text' : 'control'} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  button: {
    zIndex: 1,
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    marginHorizontal: -8,
    padding: 0,
    fontFamily: fontFamilies.heading,
    fontSize: 18,
    color: colors.text,
    textAlign: 'center',
  },
}));
