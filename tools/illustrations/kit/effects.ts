import { FrontSide, Mesh, MeshBasicMaterial } from 'three';
import type { Group, Material, Object3D } from 'three';
import { createLine } from './annotations';
import { createExtrusion, createLathe, createRod } from './meshes';
import { palette } from './palette';
import { closePath, convertToPoints, createArcPoints, createCirclePoints } from './points';
import type { Point, Point2 } from './points';
import { markEffect } from './scene-metadata';
import { createSurface } from './surfaces';
import { createGroup, placeObject } from './transforms';

function createWaterSurface(): Material {
  return createSurface(palette.water, 'clear', { opacity: 0.6, side: FrontSide });
}

function createWaterline(outline: readonly Point2[], height: number): Object3D {
  return createLine(closePath(convertToPoints(outline, height)), {
    color: palette.water,
    widthPx: 4,
  });
}

/** Creates water that fills an `outline` of [x, z] points from y = 0 up to `depth`. */
export function createWaterVolume(outline: readonly Point2[], depth: number): Object3D {
  const volume = createExtrusion(outline, depth, createWaterSurface());
  return markEffect(createGroup(volume, createWaterline(outline, depth)));
}

/** Creates water in a round container. `profile` holds [radius, y] points from bottom to top. */
export function createRoundWaterVolume(profile: readonly [Point2, ...Point2[]]): Object3D {
  const [topRadius, topHeight] = profile.at(-1) ?? profile[0];
  const volume = createLathe(
    [[0, profile[0][1]], ...profile, [0, topHeight]],
    createWaterSurface(),
  );
  return markEffect(createGroup(volume, createWaterline(createCirclePoints(topRadius), topHeight)));
}

/** Creates a falling drop of water, or of glue with another `color`. */
export function createDrop(position: Point, radius = 0.4, color: string = palette.water): Group {
  const profile: Point2[] = [...createArcPoints(1, -90, 30), [0, 2.1]];
  return placeObject(createLathe(profile, createSurface(color, 'glossy'), 20), {
    position,
    scale: radius,
  });
}

/** Creates a translucent cone of light. */
export function createLightBeam(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
  color = '#FFD93B',
): Object3D {
  const material = new MeshBasicMaterial({
    color,
    transparent: true,
    opacity: 0.42,
    depthWrite: false,
  });
  return markEffect(createRod(start, end, startRadius, material, endRadius));
}

/** Makes `object` translucent, to show what is inside it or where it was before it moved. */
export function makeTranslucent(object: Object3D, opacity = 0.3): Object3D {
  function fadeMaterial(material: Material): Material {
    return Object.assign(material.clone(), { transparent: true, opacity, depthWrite: false });
  }

  object.traverse((descendant) => {
    if (!(descendant instanceof Mesh)) return;
    const { material } = descendant;
    descendant.material = Array.isArray(material)
      ? material.map(fadeMaterial)
      : fadeMaterial(material);
  });
  return markEffect(object);
}
