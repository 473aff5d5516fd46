import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ButtonFace, type ButtonSize, type ButtonVariant } from './button-face';
import { usePendingAction } from './use-pending-action';
import { useThrottle } from './use-throttle';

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
  /** After a press, the button ignores presses for this long and keeps its appearance. */
  throttleMs?: number;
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
  throttleMs = 0,
}: ButtonProps): ReactElement {
  const { isPending, runAction } = usePendingAction(onPress);
  const { isThrottled, startThrottle } = useThrottle(throttleMs);
  const isBusy = isPending || isLoading;

  function handlePress(): Promise<void> {
    startThrottle();
    return runAction();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isThrottled}
      onPress={handlePress}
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
