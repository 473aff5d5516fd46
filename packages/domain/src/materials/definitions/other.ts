import { defineMaterials } from '../material';

export const otherMaterials = defineMaterials('other', [
  {
    id: 'pebble',
    name: 'pebble',
    synonyms: ['stone', 'rock', 'gravel'],
    hazardTags: ['small_part'],
  },
  { id: 'twig', name: 'twig', synonyms: ['garden stick', 'tree stick', 'branch', 'tree branch'] },
]);
