import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import type { Tone } from './tokens';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';
import { usePendingAction } from './use-pending-action';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  tone?: Tone;
  /** While a returned promise is pending, the row shows a spinner and ignores presses. */
  onPress: () => unknown;
}

/** One action in a `Card` of actions. */
export function MenuRow({
  icon,
  label,
  detail,
  tone = 'primary',
  onPress,
}: MenuRowProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { isPending, runAction } = usePendingAction(onPress);
  return (
    <Touchable label={label} accessibilityHint={detail} aria-busy={isPending} onPress={runAction}>
      <Row gap={12}>
        {!isTextLarge && <IconTile icon={icon} tone={tone} />}
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" />
        )}
      </Row>
    </Touchable>
  );
}
