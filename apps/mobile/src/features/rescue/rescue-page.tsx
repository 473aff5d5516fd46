import type { ToyRescue } from '@kids-stem/domain';
import type { ReactElement, ReactNode } from 'react';
import { ErrorCallout } from '../../ui/callout';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useAnnouncement } from '../../ui/use-announcement';
import { useGoBack } from '../../ui/use-go-back';
import { useHardwareBack } from '../../ui/use-hardware-back';

export interface RescueProps {
  rescue: ToyRescue;
}

interface RescuePageProps extends RescueProps {
  title: string;
  /** Shown at the end of the header. */
  action?: ReactNode;
  /** Shows the previous page of the rescue. The default leaves the rescue. */
  onBack?: () => void;
  /** The failure of the footer's action. */
  errorText?: string | null;
  hasScrollButton?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** One page of a rescue. All pages share one route, so no link can skip a page. */
export function RescuePage({
  rescue,
  title,
  action,
  onBack,
  errorText = null,
  hasScrollButton,
  footer,
  children,
}: RescuePageProps): ReactElement {
  const leaveRescue = useGoBack();
  useHardwareBack(onBack ?? leaveRescue);
  useAnnouncement(title);

  return (
    <Screen
      gap={12}
      hasScrollButton={hasScrollButton}
      header={
        <ScreenHeader
          title={title}
          subtitle={`${rescue.toyName} · for grown-ups`}
          action={action}
          onBack={onBack}
        />
      }
      footer={
        <>
          <ErrorCallout text={errorText} />
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
