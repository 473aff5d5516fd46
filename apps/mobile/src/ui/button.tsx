import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ButtonFace, type ButtonSize, type ButtonVariant } from './button-face';
import { usePendingAction } from './use-pending-action';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: Exclude<ButtonVariant, 'disabled'>;
  size?: ButtonSize;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isIconOnly = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { isPending, runAction } = usePendingAction(onPress);
  const isBusy = isPending || isLoading;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
    >
      {({ pressed }) => (
        <ButtonFace
          variant={isDisabled ? 'disabled' : variant}
          size={size}
          isPressed={pressed}
          isLoading={isBusy}
          text={isIconOnly ? undefined : label}
          icon={icon}
          trailingIcon={trailingIcon}
        />
      )}
    </Pressable>
  );
}
