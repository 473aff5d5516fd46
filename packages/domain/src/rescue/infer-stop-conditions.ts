import { stopConditionSchema, type StopCondition } from '../entities/toy-rescue';
import { findKeywords, parseKeywords } from './keyword-matcher';

const RECHARGEABLE_SCREEN_DEVICES = `tablet, ipad, ipod, iphone, kindle, e reader, leap pad, laptop,
  chromebook, phone, smart phone, cell phone, smart watch, apple watch, fitbit, fitness tracker,
  nintendo, switch lite, game boy, ds, psp, steam deck, handheld console, handheld game, camera,
  camcorder, kidizoom, mp 3`;

const KEYWORDS: Record<StopCondition, string[]> = {
  mains_powered: parseKeywords(`mains, plug, plugged, corded, power cord, power cable, adapter,
    adaptor, charger, wall socket, outlet, easy bake, electric oven, lava lamp, plasma ball,
    scalextric, slot car, electric train, sewing machine, console, xbox, playstation, ps 4, ps 5, wii,
    tv, television, monitor, computer, hair dryer, toaster, microwave, fairy light, christmas light`),
  rechargeable: parseKeywords(`${RECHARGEABLE_SCREEN_DEVICES}, rechargeable, recharge, recharging,
    chargeable, charging, usb, lithium, ion, lipo, nimh, nicd, power bank, bluetooth, wireless, solar,
    drone, quad copter, rc helicopter, rc plane, rc airplane, rc boat, control helicopter,
    controlled helicopter, control plane, controlled plane, control boat, controlled boat, flying orb,
    flying fairy, hover board, segway, ride on, power wheel, electric scooter, e scooter,
    electric bike, e bike, electric skateboard, electric quad, go kart, electric toothbrush,
    headphone, ear bud, airpod, headset, game controller, gamepad, joy con, sphero, cozmo, tonie box, yoto, vape`),
  damaged_battery: parseKeywords(`swollen, bulging, bloated, puffy battery, leak, leaking, leaky,
    leaked, corroded, corrosion, overheating, overheated, overheat, get hot, getting hot, got hot,
    hot battery, burnt, burned, burning, melted, smoking, sparking`),
  camera_flash: parseKeywords(`camera, instax, polaroid, kidizoom, flash gun, strobe`),
  laser: parseKeywords(
    `laser, lazer, cd player, dvd player, blu ray, star projector, galaxy projector`,
  ),
  glass_screen: parseKeywords(`${RECHARGEABLE_SCREEN_DEVICES}, screen, touch screen, lcd, tv,
    television, monitor, computer, tamagotchi, etch a sketch`),
  liquid:
    parseKeywords(`liquid, gel, slime, goo, ooze, water bead, orbeez, water filled, snow globe,
    lava lamp, glitter lamp, glow stick, magic 8 ball, magic eight ball, stress ball, squeeze ball,
    nee doh, stretch armstrong, teether`),
};

/** Returns the stop conditions that `toyName` implies, whatever the adult answers. */
export function inferStopConditions(toyName: string): StopCondition[] {
  const foundKeywords = findKeywords(toyName, Object.values(KEYWORDS).flat());
  return stopConditionSchema.options.filter((stopCondition) =>
    KEYWORDS[stopCondition].some((keyword) => foundKeywords.has(keyword)),
  );
}
