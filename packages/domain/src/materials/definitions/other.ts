import { defineMaterials } from '../material';

export const otherMaterials = defineMaterials('other', [
  {
    id: 'pebble',
    name: 'pebble',
    synonyms: ['stone', 'rock', 'gravel'],
    hazardTags: ['small_part'],
  },
  { id: 'twig', name: 'twig', synonyms: ['stick', 'branch', 'tree branch'] },
]);
