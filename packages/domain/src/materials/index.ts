export * from './materials';
export { normalizeText } from './normalize-text';
export * from './parse-item-text';
export { resolveMaterial } from './resolve-material';
export { searchMaterials } from './search-materials';
export * from './search-parts';
export * from './tool-vocabulary';
