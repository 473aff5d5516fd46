export { allocateMaterials } from './allocate-materials';
export * from './inventory';
export * from './match-projects';
