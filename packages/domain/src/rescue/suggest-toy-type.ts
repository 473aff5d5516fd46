import type { ToyType } from '../entities/toy-rescue';
import { inferStopConditions } from './infer-stop-conditions';
import { findMatchingRules, parseKeywords, type KeywordRule } from './keyword-matcher';

const VEHICLE =
  parseKeywords(`car, truck, lorry, buggy, jeep, van, bus, racer, race car, tank, tractor,
  digger, excavator, bulldozer, motorbike, motorcycle, crawler, vehicle, fire engine, fire truck, ambulance`);
const TRAIN = parseKeywords('train, locomotive, tank engine, steam engine, thomas, choo choo');
const PLUSH =
  parseKeywords(`plush, plushie, teddy, teddy bear, bear, doll, dolly, rag doll, barbie, stuffed,
  stuffie, stuffy, soft toy, cuddly, bunny, puppet, elmo, squishmallow, beanie`);
const TALKING_PLUSH_BRANDS = parseKeywords('furby, fur real, hatchimal, tickle me');
const REMOTE_CONTROL = parseKeywords('rc, remote, radio control, radio controlled');
const POWERED = parseKeywords(
  'battery, motor, electric, electronic, motorized, motorised, interactive',
);
const SOUND = parseKeywords(`talking, talk, singing, sing, crying, cry, laughing, laugh, giggling,
  giggle, barking, bark, roaring, roar, speaking, speak, voice, pull string,
  sound, music, musical, noisy, siren`);
const LIGHT = parseKeywords('light, glowing, glow, flashing, led');
const MOTION = parseKeywords('walking, walk, dancing, dance');
const ELECTRONIC = [...POWERED, ...SOUND, ...LIGHT, ...MOTION, ...REMOTE_CONTROL];

/** "Light" before a color is a shade and not a lamp. */
const COLOR_SHADE = /\blight(?=[ -](blue|brown|green|gr[ae]y|pink|purple|yellow)\b)/gi;

/** The first matching rule wins, so a mechanism precedes a shape. */
const RULES: (KeywordRule & { toyType: ToyType })[] = [
  {
    toyType: 'wind-up-toy',
    keywordGroups: [
      parseKeywords('wind up, clockwork, music box, jack in the box, chattering teeth'),
    ],
  },
  {
    toyType: 'pull-back-car',
    keywordGroups: [parseKeywords('pull back, friction, pull and go, push and go, rev up')],
  },
  {
    toyType: 'unpowered-toy',
    keywordGroups: [parseKeywords('wooden, wood, bubble wand')],
    excludedKeywords: ELECTRONIC,
  },
  {
    toyType: 'plain-plush',
    keywordGroups: [parseKeywords('plush, plushie, stuffed, cuddly')],
    excludedKeywords: [...ELECTRONIC, ...TALKING_PLUSH_BRANDS],
  },
  { toyType: 'walking-robot', keywordGroups: [parseKeywords('robot, robotic, robo, bot, droid')] },
  {
    toyType: 'remote-control-car',
    keywordGroups: [REMOTE_CONTROL, VEHICLE],
  },
  { toyType: 'unknown', keywordGroups: [REMOTE_CONTROL] },
  { toyType: 'fan-toy', keywordGroups: [parseKeywords('fan, bubble')] },
  {
    toyType: 'foam-blaster',
    keywordGroups: [parseKeywords('nerf, blaster, dart gun, foam dart, foam gun, x shot')],
    excludedKeywords: ['water', 'soaker', ...SOUND],
  },
  {
    toyType: 'talking-plush',
    keywordGroups: [PLUSH, ELECTRONIC],
  },
  {
    toyType: 'talking-plush',
    keywordGroups: [TALKING_PLUSH_BRANDS],
  },
  { toyType: 'walking-robot', keywordGroups: [MOTION] },
  { toyType: 'battery-train', keywordGroups: [TRAIN, [...POWERED, ...SOUND, ...LIGHT]] },
  {
    toyType: 'light-up-toy',
    keywordGroups: [
      [...LIGHT, ...parseKeywords('flashlight, torch, lantern, wand, light saber, light sabre')],
    ],
  },
  {
    toyType: 'sound-toy',
    keywordGroups: [
      [
        ...SOUND,
        ...parseKeywords(
          'keyboard, piano, guitar, microphone, karaoke, radio, walkie talkie, megaphone, bop it',
        ),
      ],
    ],
  },
  { toyType: 'unknown', keywordGroups: [POWERED] },
  {
    toyType: 'unpowered-toy',
    keywordGroups: [
      parseKeywords(`lego, duplo, block, puzzle, jigsaw, figure, figurine, doll house, yo yo,
        spinning top, rattle, stacking, shape sorter, tea set, die cast, hot wheel, matchbox, playmobil, brio`),
    ],
  },
  { toyType: 'battery-train', keywordGroups: [TRAIN] },
  {
    toyType: 'plain-plush',
    keywordGroups: [PLUSH],
    excludedKeywords: [...VEHICLE, ...parseKeywords('camper, stroller, pram, pushchair, house')],
  },
  { toyType: 'unpowered-toy', keywordGroups: [['plastic']] },
];

/** Returns `unknown`, the most cautious type, when `toyName` is unclear or implies a stop condition. */
export function suggestToyType(toyName: string): ToyType {
  if (inferStopConditions(toyName).length > 0) return 'unknown';
  const [rule] = findMatchingRules(toyName.replace(COLOR_SHADE, ''), RULES);
  return rule?.toyType ?? 'unknown';
}
