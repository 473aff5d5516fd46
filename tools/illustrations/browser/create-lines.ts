import { Vector3 } from 'three';
import { Line2 } from 'three/addons/lines/Line2.js';
import { LineGeometry } from 'three/addons/lines/LineGeometry.js';
import { LineMaterial } from 'three/addons/lines/LineMaterial.js';
import type { WorldAnnotation } from './collect-scene';
import type { Framing } from './fit-camera';

/** Converts line annotations to 3D lines, so that parts in front of a line hide it. */
export function createLines(
  annotations: WorldAnnotation[],
  { camera, centimetersPerPixel }: Framing,
): Line2[] {
  const viewDirection = camera.getWorldDirection(new Vector3());
  return annotations.flatMap(({ annotation, points }) => {
    if (annotation.kind !== 'line') return [];
    const { color, widthPx, dashPx } = annotation;
    const material = new LineMaterial({ color, linewidth: widthPx, toneMapped: false });
    if (dashPx) {
      material.dashed = true;
      material.dashSize = dashPx[0] * centimetersPerPixel;
      material.gapSize = dashPx[1] * centimetersPerPixel;
    }
    const line = new Line2(new LineGeometry().setFromPoints(points), material);
    // The depth offset keeps the full line width in front of the surface that the line lies on.
    line.position.addScaledVector(viewDirection, -widthPx * centimetersPerPixel);
    return line.computeLineDistances();
  });
}
