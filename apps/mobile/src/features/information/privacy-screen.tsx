import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ArticleScreen, type ArticleSection } from './article-screen';

const SECTIONS: ArticleSection[] = [
  {
    icon: EyeOff,
    tone: 'success',
    title: 'What we never do',
    points: [
      'There are no ads and no analytics.',
      'We never ask for a child’s name or birthday.',
      'The app talks only to our server and, for purchases, to your app store.',
    ],
  },
  {
    icon: Package,
    tone: 'primary',
    title: 'What we keep',
    points: [
      'Your e-mail address, to sign you in.',
      'Your scans, parts, projects, notes and toy rescues, so they appear on each of your devices.',
      'Which plan you bought. Payment details stay with your app store.',
    ],
  },
  {
    icon: Camera,
    tone: 'caution',
    title: 'Your photos',
    points: [
      'Our own server looks for materials in a scan. It does not look for people.',
      'Location and camera details are removed from every photo.',
      'Scan photos are deleted after 30 days.',
      'Sharing a build sends only its photo and your note.',
    ],
  },
  {
    icon: Trash,
    tone: 'danger',
    title: 'Deleting everything',
    points: [
      'Delete your account in Settings to remove all your records and photos from our server and from this device.',
      'If a purchase was refunded or replaced, we keep its store number, with no link to you, so that it cannot be used again.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ArticleScreen
      title="Privacy"
      introduction="The account belongs to a grown-up, and holds only what the app needs to work."
      sections={SECTIONS}
    />
  );
}
