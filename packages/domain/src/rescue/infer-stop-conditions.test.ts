import { describe, expect, it } from 'vitest';
import { inferStopConditions } from './infer-stop-conditions';

describe('inferStopConditions', () => {
  it.each([
    ['Mini DRONES', 'rechargeable'],
    ['quadcopter', 'rechargeable'],
    ['RC helicopter', 'rechargeable'],
    ['hover-bord', 'rechargeable'],
    ['hoverboard', 'rechargeable'],
    ['ride-on jeep', 'rechargeable'],
    ['rechargable robot', 'rechargeable'],
    ['USB night light', 'rechargeable'],
    ['Li-ion truck', 'rechargeable'],
    ['kid’s tablet', 'glass_screen'],
    ['Gameboy', 'glass_screen'],
    ['plug-in keyboard', 'mains_powered'],
    ['PS5', 'mains_powered'],
    ['leaking train', 'damaged_battery'],
    ['instant camera', 'camera_flash'],
    ['lazer tag gun', 'laser'],
    ['snowglobe', 'liquid'],
    ['sensory bottle', 'liquid'],
    ['12V jeep', 'rechargeable'],
    ['helicopter with remote', 'rechargeable'],
    ['rc stunt plane', 'rechargeable'],
    ['electric pink scooter', 'rechargeable'],
    ['robot that won’t charge', 'rechargeable'],
    ['solar robot', 'rechargeable'],
    ['240v projector', 'mains_powered'],
    ['train set with transformer', 'mains_powered'],
    ['robot with crusty batteries', 'damaged_battery'],
    ['car that feels hot', 'damaged_battery'],
  ])('infers from "%s" the condition %s', (toyName, expectedCondition) => {
    expect(inferStopConditions(toyName)).toContain(expectedCondition);
  });

  it.each([
    'RC monster truck',
    'Hot Wheels car',
    'plush lion',
    'activity table',
    'xylophone',
    'microphone',
    'angel doll',
    'sparkle pony',
    'dragon',
    'solar system model',
    'ion blaster',
    'Dodge Charger',
    'Transformers robot',
    'Hot Wheels battery launcher',
    '',
  ])('infers no condition from "%s"', (toyName) => {
    expect(inferStopConditions(toyName)).toEqual([]);
  });
});
