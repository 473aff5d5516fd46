import type { ToyType } from '../entities/toy-rescue';
import { inferStopConditions } from './infer-stop-conditions';
import { findKeywords, parseKeywords } from './keyword-matcher';

const VEHICLE =
  parseKeywords(`car, truck, lorry, buggy, jeep, van, bus, racer, race car, tank, tractor,
  digger, excavator, bulldozer, motorbike, motorcycle, crawler, vehicle, fire engine, fire truck, ambulance`);
const TRAIN = parseKeywords('train, locomotive, tank engine, steam engine, thomas, choo choo');
const PLUSH =
  parseKeywords(`plush, plushie, teddy, teddy bear, bear, doll, dolly, rag doll, barbie, stuffed,
  stuffie, stuffy, soft toy, cuddly, bunny, puppet, elmo, squishmallow, beanie`);
const REMOTE_CONTROL = parseKeywords('rc, remote, radio control, radio controlled');
const POWERED = parseKeywords('battery, electric, electronic, motorized, motorised, interactive');
const SOUND = parseKeywords(`talking, talk, singing, sing, crying, laughing, giggling, barking,
  roaring, speaking, sound, music, musical, noisy, siren`);
const LIGHT = parseKeywords('light, glowing, flashing, led');

/** The first rule with a keyword from each of its groups wins, so a mechanism precedes a shape. */
const RULES: { toyType: ToyType; keywordGroups: string[][] }[] = [
  {
    toyType: 'wind-up-toy',
    keywordGroups: [parseKeywords('wind up, clockwork, music box, chattering teeth')],
  },
  {
    toyType: 'pull-back-car',
    keywordGroups: [parseKeywords('pull back, friction, pull and go, push and go, rev up')],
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
  },
  {
    toyType: 'talking-plush',
    keywordGroups: [PLUSH, [...SOUND, ...LIGHT, ...POWERED, 'walking', 'dancing']],
  },
  {
    toyType: 'talking-plush',
    keywordGroups: [parseKeywords('furby, fur real, hatchimal, tickle me')],
  },
  { toyType: 'walking-robot', keywordGroups: [parseKeywords('walking, dancing')] },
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
      parseKeywords(`wooden, wood, lego, duplo, block, puzzle, jigsaw, figure, figurine, doll house, yo yo,
        spinning top, rattle, stacking, shape sorter, tea set, die cast, hot wheel, matchbox, playmobil, brio`),
    ],
  },
  { toyType: 'battery-train', keywordGroups: [TRAIN] },
  { toyType: 'plain-plush', keywordGroups: [PLUSH] },
  { toyType: 'unpowered-toy', keywordGroups: [['plastic']] },
];

/** Returns `unknown`, the most cautious type, when `toyName` is unclear or implies a stop condition. */
export function suggestToyType(toyName: string): ToyType {
  if (inferStopConditions(toyName).length > 0) return 'unknown';
  const foundKeywords = findKeywords(
    toyName,
    RULES.flatMap(({ keywordGroups }) => keywordGroups.flat()),
  );
  const rule = RULES.find(({ keywordGroups }) =>
    keywordGroups.every((keywords) => keywords.some((keyword) => foundKeywords.has(keyword))),
  );
  return rule?.toyType ?? 'unknown';
}
