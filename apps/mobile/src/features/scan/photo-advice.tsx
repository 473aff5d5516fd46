import type { PhotoIssue } from '@kids-stem/domain';
import Focus from 'lucide-react-native/icons/focus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';

const ADVICE_BY_PHOTO_ISSUE = {
  dark: {
    icon: Sun,
    title: 'This photo is dark',
    text: 'Turn on a lamp or move next to a window, and keep your shadow off the table.',
  },
  blurred: {
    icon: Focus,
    title: 'This photo is blurry',
    text: 'Hold the phone still with both hands, a little further away, and tap to focus.',
  },
};

export function PhotoAdvice({ photoIssue }: { photoIssue: PhotoIssue }): ReactElement {
  return <Callout tone="caution" {...ADVICE_BY_PHOTO_ISSUE[photoIssue]} />;
}
