import type { Illustration, IllustrationRecord } from '../kit';
import { createBalloonRacer } from '../projects/balloon-racer';

const createIconScene: Illustration = () => ({
  objects: [createBalloonRacer()],
  viewpoint: [-0.95, 0.55, 1],
  hasGroundShadow: false,
});

export const illustrations: IllustrationRecord = {
  icon: createIconScene,
  'adaptive-icon': createIconScene,
  'splash-icon': createIconScene,
};
