import {
  Box3,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  NeutralToneMapping,
  PlaneGeometry,
  Scene,
  ShadowMaterial,
  Sphere,
  Vector3,
  VSMShadowMap,
  WebGLRenderer,
} from 'three';
import type { Camera, Object3D } from 'three';
import { palette } from '../kit/palette';

// The light is nearly vertical, because a slanted shadow extends beyond the frame.
const SHADOW_DIRECTION = new Vector3(-0.16, 1, 0.1).normalize();
const SHADOW_MAP_SIZE = 512;
const KEY_LIGHT_VIEW_DIRECTION = new Vector3(-0.72, 0.3, 1);

// One renderer serves every picture, so each shader program is compiled once.
export const renderer = new WebGLRenderer({ alpha: true, antialias: true });
renderer.toneMapping = NeutralToneMapping;
renderer.shadowMap.enabled = true;
renderer.shadowMap.type = VSMShadowMap;

const keyLight = new DirectionalLight(palette.white, 1.2);
const shadowLight = new DirectionalLight(palette.white, 0.8);
shadowLight.castShadow = true;
shadowLight.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
shadowLight.shadow.radius = 6;
shadowLight.shadow.blurSamples = 7;
// normalBias is not used: it would shadow the top of a thin sheet whose normals point down.
shadowLight.shadow.bias = -0.005;

const ground = new Mesh(
  new PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
  new ShadowMaterial({ color: palette.ink, opacity: 0.17, depthWrite: false }),
);
ground.receiveShadow = true;
ground.renderOrder = -1;

const stage = new Scene().add(
  new HemisphereLight(palette.white, '#E6E1EE', 2),
  keyLight,
  shadowLight,
  shadowLight.target,
  ground,
);

function fitShadow(root: Object3D): void {
  const bounds = new Box3().setFromObject(root, true);
  bounds.min.y = Math.min(bounds.min.y, 0);
  const { center, radius } = bounds.getBoundingSphere(new Sphere());
  const extent = radius * 1.15;
  shadowLight.target.position.copy(center);
  shadowLight.position.copy(center).addScaledVector(SHADOW_DIRECTION, extent);
  const { camera } = shadowLight.shadow;
  Object.assign(camera, { left: -extent, right: extent, bottom: -extent, top: extent });
  Object.assign(camera, { near: 0, far: 2.4 * extent });
  camera.updateProjectionMatrix();
  // The gap under the lowest part gives a flat sheet a visible shadow.
  ground.position.set(center.x, bounds.min.y - 0.026 * extent, center.z);
  ground.scale.setScalar(extent);
}

/** Renders `root` with light and shadow, and the unlit `lines`, to the canvas of `renderer`. */
export function renderStage(
  root: Object3D,
  lines: Object3D,
  camera: Camera,
  hasGroundShadow: boolean,
): void {
  fitShadow(root);
  keyLight.position.copy(KEY_LIGHT_VIEW_DIRECTION).applyQuaternion(camera.quaternion);
  ground.visible = hasGroundShadow;
  stage.add(root, lines);
  try {
    renderer.render(stage, camera);
  } finally {
    stage.remove(root, lines);
  }
}
