import CreditCard from 'lucide-react-native/icons/credit-card';
import Hammer from 'lucide-react-native/icons/hammer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ArticleScreen, type ArticleSection } from './article-screen';
import { GUIDANCE_DISCLAIMER } from './guidance-disclaimer';

const SECTIONS: ArticleSection[] = [
  {
    icon: UserRound,
    tone: 'primary',
    title: 'Your account',
    points: [
      'You must be an adult to hold an account. Children use the app with you beside them.',
      'Your photos and notes stay yours. We store them only to run the app.',
      'The guides and pictures are for your family’s own use.',
    ],
  },
  {
    icon: Hammer,
    tone: 'caution',
    title: 'Building',
    points: [GUIDANCE_DISCLAIMER, 'A scan can be wrong. You decide what is safe to use.'],
  },
  {
    icon: CreditCard,
    tone: 'success',
    title: 'Pro',
    points: [
      'Your app store takes the payment and handles refunds.',
      'Monthly and yearly plans renew automatically. Cancel in your app store at least 24 hours before the period ends.',
      'A free trial becomes a paid plan unless you cancel at least 24 hours before it ends.',
      'Lifetime is one payment. Buying it, or deleting your account, does not cancel a subscription.',
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <ArticleScreen
      title="Terms of use"
      introduction="By using STEM Builder you agree to these terms."
      sections={SECTIONS}
    />
  );
}
