import { defineMaterials } from '../material';

export const mechanicalMaterials = defineMaterials('mechanical', [
  {
    id: 'gear',
    name: 'gear',
    synonyms: ['cog', 'cogwheel', 'gear wheel', 'lego gear'],
    hazardTags: ['small_part'],
  },
  {
    id: 'axle',
    name: 'axle',
    synonyms: ['toy axle', 'wheel axle', 'car axle', 'axle rod', 'metal rod'],
  },
  { id: 'pulley', name: 'pulley', synonyms: ['pulley wheel'], hazardTags: ['small_part'] },
  {
    id: 'spring',
    name: 'spring',
    synonyms: ['coil spring', 'pen spring'],
    hazardTags: ['spring', 'small_part'],
  },
  { id: 'propeller', name: 'propeller', synonyms: ['fan blade', 'rotor', 'toy propeller'] },
  {
    id: 'magnet',
    name: 'large magnet',
    synonyms: [
      'magnet',
      'fridge magnet',
      'refrigerator magnet',
      'magnet wand',
      'magnetic wand',
      'wand magnet',
      'bar magnet',
      'horseshoe magnet',
    ],
    hazardTags: ['magnet'],
  },
  {
    id: 'wind-up-gearbox',
    name: 'wind-up gearbox',
    pluralName: 'wind-up gearboxes',
    synonyms: [
      'gearbox',
      'wind up motor',
      'wind up mechanism',
      'clockwork motor',
      'pull back motor',
      'pull back gearbox',
      'friction motor',
    ],
    hazardTags: ['spring'],
  },
  {
    id: 'screwdriver',
    name: 'screwdriver',
    synonyms: ['phillips screwdriver', 'crosshead screwdriver', 'flathead screwdriver'],
    hazardTags: ['sharp'],
  },
]);
