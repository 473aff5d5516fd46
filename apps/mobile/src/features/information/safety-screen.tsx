import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Hand from 'lucide-react-native/icons/hand';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Callout } from '../../ui/callout';
import { ArticleScreen, type ArticleSection } from './article-screen';
import { GUIDANCE_DISCLAIMER } from './guidance-disclaimer';

const SECTIONS: ArticleSection[] = [
  {
    icon: Search,
    tone: 'primary',
    title: 'Before you start',
    points: [
      'Check every material for sharp edges, cracks and dirt. A scan cannot tell you that something is safe.',
      'Make sure that a coin or washer is not a button cell.',
      'Use clean containers that never held medicine, chemicals or raw meat.',
      'Balloons and rubber bands contain latex. Egg and milk cartons can carry traces of food.',
    ],
  },
  {
    icon: Hand,
    tone: 'caution',
    title: 'While you build',
    points: [
      'Stay with your child. A grown-up step waits until you hold the yellow button.',
      'Keep small parts and balloons away from children under 3.',
      'Never launch anything at people or pets, and never look at the sun.',
      'Stop if a battery or wire feels warm.',
    ],
  },
  {
    icon: Ban,
    tone: 'danger',
    title: 'Never use',
    points: [
      'Button cells, or small loose magnets.',
      'Lithium, rechargeable or 9 V batteries, or anything that plugs into the wall.',
      'Lasers, water beads, borax or flames.',
      'Cut cans or broken glass.',
    ],
  },
  {
    icon: Sparkles,
    tone: 'success',
    title: 'When you finish',
    points: [
      'Count the small parts back in, and clear up any balloon pieces.',
      'Take out batteries, take down long strings and empty any water.',
      'Tape the ends of used batteries and take them to a battery collection point.',
    ],
  },
];

export function SafetyScreen(): ReactElement {
  return (
    <ArticleScreen title="Building safely" introduction={GUIDANCE_DISCLAIMER} sections={SECTIONS}>
      <Callout
        tone="danger"
        icon={Siren}
        title="Emergency help"
        text="Something swallowed, choking or a burn"
        onPress={() => router.navigate('/emergency')}
      />
    </ArticleScreen>
  );
}
