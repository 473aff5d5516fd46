import { MathUtils, Mesh } from 'three';
import type { Object3D } from 'three';
import { createBottle } from '../../parts';
import type { BottleOptions } from '../../parts';

const DENT = { bottom: 1.4, top: 18 };

/** Creates an upright bottle whose middle is narrowed along X by up to `squeezeRatio` (0 to 1). */
export function createSqueezedBottle(squeezeRatio: number, options: BottleOptions): Object3D {
  const bottle = createBottle(options);
  bottle.traverse((descendant) => {
    if (!(descendant instanceof Mesh)) return;
    const positions = descendant.geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index += 1) {
      const heightRatio = MathUtils.inverseLerp(DENT.bottom, DENT.top, positions.getY(index));
      // The clipped sine keeps the dent flat under the label, whose layers would otherwise intersect.
      const dentRatio = Math.min(1, 1.2 * Math.sin(Math.PI * MathUtils.clamp(heightRatio, 0, 1)));
      positions.setX(index, positions.getX(index) * (1 - squeezeRatio * dentRatio));
    }
  });
  return bottle;
}
