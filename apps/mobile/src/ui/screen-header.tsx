import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { useGoBack } from './use-go-back';

// A header has two lines for each text, and must leave room for the content.
const MAX_FONT_SCALE_BY_VARIANT = { title: 1.15, heading: 1.4, caption: 1.6 };

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const goBack = useGoBack();
  return <IconButton icon={ArrowLeft} label="Back" onPress={onPress ?? goBack} />;
}

export function CloseButton(): ReactElement {
  const goBack = useGoBack();
  return <IconButton icon={X} label="Close" onPress={goBack} />;
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a tab: a large title and no back button. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <Row gap={12}>
      <HeaderTitle variant="title" title={title} subtitle={subtitle} />
      {action}
    </Row>
  );
}

interface ScreenHeaderProps extends TabHeaderProps {
  /** The default leaves the screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap={12}>
      <BackButton onPress={onBack} />
      <HeaderTitle variant="heading" title={title} subtitle={subtitle} />
      {action}
    </Row>
  );
}

function HeaderTitle({
  variant,
  title,
  subtitle,
}: TabHeaderProps & { variant: 'title' | 'heading' }): ReactElement {
  return (
    <Column fill>
      <Heading
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      >
        {title}
      </Heading>
      {subtitle !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.caption}
        >
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
