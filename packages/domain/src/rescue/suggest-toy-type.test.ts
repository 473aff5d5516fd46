import { describe, expect, it } from 'vitest';
import { suggestToyType } from './suggest-toy-type';

describe('suggestToyType', () => {
  it.each([
    ['RC monster truck', 'remote-control-car'],
    ['R/C car', 'remote-control-car'],
    ['remote controll buggy', 'remote-control-car'],
    ['Pull-back racer', 'pull-back-car'],
    ['windup duck', 'wind-up-toy'],
    ['clockwork robot', 'wind-up-toy'],
    ['Thomas train', 'battery-train'],
    ['wooden train', 'unpowered-toy'],
    ['talking teddy', 'talking-plush'],
    ['teddy that sings', 'talking-plush'],
    ['dolly', 'plain-plush'],
    ['tedy', 'plain-plush'],
    ['light-up wand', 'light-up-toy'],
    ['flashlite torch', 'light-up-toy'],
    ['toy keybord', 'sound-toy'],
    ['buble blaster', 'fan-toy'],
    ['robbot', 'walking-robot'],
    ['NERF gun', 'foam-blaster'],
    ['doll house', 'unpowered-toy'],
    ['dolls house with lights', 'light-up-toy'],
    ['baby doll that cries', 'talking-plush'],
    ['bear with a voice box', 'talking-plush'],
    ['light blue teddy', 'plain-plush'],
    ['plush robot', 'plain-plush'],
    ['plush Furby', 'talking-plush'],
    ['wooden guitar', 'unpowered-toy'],
    ['wooden battery train', 'battery-train'],
    ['jack-in-the-box', 'wind-up-toy'],
    ['plastic dinosaur', 'unpowered-toy'],
  ])('maps "%s" to %s', (toyName, expectedToyType) => {
    expect(suggestToyType(toyName)).toBe(expectedToyType);
  });

  it.each([
    'Mr Wobbles',
    'car',
    'electronic puzzle',
    'lego motor',
    'Barbie car',
    'water blaster',
    '',
  ])('returns unknown for the unclear name "%s"', (toyName) => {
    expect(suggestToyType(toyName)).toBe('unknown');
  });

  it('returns unknown when the name implies a stop condition', () => {
    expect(suggestToyType('rechargeable RC car')).toBe('unknown');
  });
});
