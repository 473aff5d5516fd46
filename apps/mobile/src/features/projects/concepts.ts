import type { ConceptId } from '@kids-stem/domain';
import type { LucideIcon } from 'lucide-react-native';
import Cog from 'lucide-react-native/icons/cog';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Music from 'lucide-react-native/icons/music';
import Rocket from 'lucide-react-native/icons/rocket';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { PictureColor } from '../../ui/tokens';

interface ConceptAppearance {
  badgeName: string;
  icon: LucideIcon;
  pictureColor: PictureColor;
}

export const CONCEPTS: Record<ConceptId, ConceptAppearance> = {
  motion: { badgeName: 'Motion Maker', icon: Rocket, pictureColor: 'pictureBlue' },
  air: { badgeName: 'Air Ace', icon: Wind, pictureColor: 'pictureBlue' },
  structures: { badgeName: 'Super Builder', icon: Landmark, pictureColor: 'pictureGreen' },
  machines: { badgeName: 'Machine Whiz', icon: Cog, pictureColor: 'picturePurple' },
  sound: { badgeName: 'Sound Star', icon: Music, pictureColor: 'pictureRed' },
  light: { badgeName: 'Light Bender', icon: Sun, pictureColor: 'picturePurple' },
  water: { badgeName: 'Water Wizard', icon: Droplets, pictureColor: 'pictureYellow' },
  electricity: { badgeName: 'Bright Spark', icon: Zap, pictureColor: 'pictureGreen' },
};
