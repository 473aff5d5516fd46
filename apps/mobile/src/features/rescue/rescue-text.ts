import type { RescueDecision, StopCondition, ToyType } from '@kids-stem/domain';

export const TOY_TYPE_LABELS: Record<ToyType, string> = {
  'remote-control-car': 'Remote-control car',
  'pull-back-car': 'Pull-back car',
  'wind-up-toy': 'Wind-up toy',
  'battery-train': 'Battery train',
  'talking-plush': 'Talking plush',
  'plain-plush': 'Plush or doll',
  'light-up-toy': 'Flashlight or wand',
  'sound-toy': 'Sound or music toy',
  'fan-toy': 'Fan or bubble blower',
  'walking-robot': 'Walking robot',
  'foam-blaster': 'Foam blaster',
  'unpowered-toy': 'Plastic or wooden toy',
  unknown: 'Something else',
};

export const STOP_CONDITION_TEXT: Record<StopCondition, { question: string; reason: string }> = {
  mains_powered: {
    question: 'Does it plug into the wall?',
    reason: 'A toy that plugs in can give a shock, even when it is unplugged.',
  },
  rechargeable: {
    question: 'Does it recharge?',
    reason: 'A rechargeable battery can catch fire if it is bent or pierced.',
  },
  damaged_battery: {
    question: 'Is it swollen, hot or leaking?',
    reason:
      'A swollen, hot or leaking battery can burn. Don’t charge or use the toy, and keep it away from anything that burns.',
  },
  camera_flash: {
    question: 'Does it have a camera flash?',
    reason: 'A flash stores a charge that can shock you with the batteries out.',
  },
  laser: { question: 'Does it have a laser?', reason: 'A laser can harm eyes.' },
  glass_screen: {
    question: 'Does it have a glass screen?',
    reason: 'A glass screen can break into sharp splinters.',
  },
  liquid: {
    question: 'Is there gel or liquid inside?',
    reason: 'The gel or liquid can be harmful if it leaks or is swallowed.',
  },
};

export const DECISION_LABELS: Record<RescueDecision, string> = {
  undecided: 'Not decided',
  repair: 'Repair',
  recycle: 'Recycle',
  reuse: 'Reuse',
};
