import type { StopCondition } from '../entities/toy-rescue';
import { findMatchingRules, parseKeywords, type KeywordRule } from './keyword-matcher';

const RECHARGEABLE_SCREEN_DEVICES = `tablet, ipad, ipod, iphone, kindle, amazon fire, e reader,
  leap pad, laptop, chromebook, phone, smart phone, cell phone, smart watch, apple watch, fitbit,
  fitness tracker, nintendo, switch lite, game boy, ds, psp, steam deck, handheld console,
  handheld game, camera, camcorder, kidizoom, mp 3`;

function defineRule(
  stopCondition: StopCondition,
  ...keywordLists: string[]
): KeywordRule & { stopCondition: StopCondition } {
  return { stopCondition, keywordGroups: keywordLists.map(parseKeywords) };
}

function formatVoltageKeywords(voltages: number[]): string {
  return voltages.map((voltage) => `${voltage} v, ${voltage} volt`).join(', ');
}

const RULES = [
  defineRule(
    'mains_powered',
    `mains, plug, plugged, corded, power cord, power cable, adapter, adaptor, wall socket,
    outlet, easy bake, electric oven, lava lamp, desk lamp, table lamp, bedside lamp, plasma ball,
    scalextric, slot car, electric train, hornby, model railway, sewing machine, console, xbox,
    playstation, ps 2, ps 3, ps 4, ps 5, wii, tv, television, monitor, computer, hair dryer, toaster,
    microwave, fairy light, christmas light`,
  ),
  { ...defineRule('mains_powered', 'charger'), excludedKeywords: ['dodge'] },
  defineRule('mains_powered', formatVoltageKeywords([110, 120, 220, 230, 240])),
  defineRule('mains_powered', 'train', 'transformer'),
  defineRule(
    'rechargeable',
    `${RECHARGEABLE_SCREEN_DEVICES}, rechargeable, recharge, recharging, chargeable, charge, charged,
    charging, usb, type c, lithium, lipo, nimh, nicd, power bank, bluetooth, wireless, drone, dron,
    droan, quad copter, hover board, hover ball, segway, ride on, power wheel, e scooter, e bike,
    go kart, robot vacuum, roomba, headphone, ear bud, airpod, headset, game controller, gamepad,
    joy con, sphero, cozmo, tonie box, yoto, vape`,
  ),
  defineRule('rechargeable', 'li', 'ion'),
  defineRule('rechargeable', formatVoltageKeywords([6, 12, 18, 24, 36])),
  defineRule('rechargeable', 'flying', 'helicopter, orb, fairy, ball, spinner, ufo'),
  defineRule(
    'rechargeable',
    'rc, remote, control, controlled',
    'helicopter, plane, airplane, aeroplane, boat, speedboat, submarine',
  ),
  defineRule(
    'rechargeable',
    'electric, motorized, motorised',
    'scooter, bike, motorbike, motorcycle, skateboard, quad, sit on, sit in, toothbrush',
  ),
  { ...defineRule('rechargeable', 'solar'), excludedKeywords: ['system'] },
  defineRule(
    'damaged_battery',
    `swollen, bulging, bloated, leak, leaking, leaky, leaked, corroded, corrosion, overheating,
    overheated, overheat, is hot, feel hot, get hot, getting hot, got hot, run hot, too hot,
    very hot, hot battery, burnt, burned, burning, melted, smoking, sparking`,
  ),
  defineRule(
    'damaged_battery',
    'battery',
    'acid, crusty, fuzzy, rusty, powder, puffy, puffed, burst, exploded, warm, smell',
  ),
  defineRule('camera_flash', 'camera, instax, polaroid, kidizoom, flash gun, strobe'),
  defineRule(
    'laser',
    'laser, lazer, cd player, dvd player, blu ray, star projector, galaxy projector',
  ),
  defineRule(
    'glass_screen',
    `${RECHARGEABLE_SCREEN_DEVICES}, screen, touch screen, lcd, tv, television, monitor, computer,
    tamagotchi, etch a sketch, digital watch, calculator`,
  ),
  defineRule(
    'liquid',
    `liquid, gel, slime, goo, ooze, water bead, orbeez, water filled, water game, water wiggler,
    sensory bottle, snow globe, lava lamp, glitter lamp, glow stick, magic 8 ball, magic eight ball,
    stress ball, squeeze ball, nee doh, stretch armstrong, teether`,
  ),
];

/** Returns the stop conditions that `toyName` implies, whatever the adult answers. */
export function inferStopConditions(toyName: string): StopCondition[] {
  return [...new Set(findMatchingRules(toyName, RULES).map(({ stopCondition }) => stopCondition))];
}
