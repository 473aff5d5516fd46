/** Has the maximum of 60 characters. */
export const LONG_NAME = 'Almost purple thingamajig from the very back of the cupboard';

export const HOUSEHOLD_PARTS = {
  'bottle cap': 9,
  'cardboard tube': 2,
  cardboard: 1,
  'craft stick': 12,
  'paper cup': 6,
  'rubber band': 12,
  skewer: 2,
  straw: 2,
  yarn: 1,
  gear: 3,
  motor: 1,
};

export function buildFillerParts(partCount) {
  return Object.fromEntries(
    Array.from({ length: partCount }, (_, index) => [`widget no. ${index + 1}`, 1]),
  );
}
