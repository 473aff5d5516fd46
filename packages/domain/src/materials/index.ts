export * from './materials';
export { normalizeText } from './normalize-text';
export * from './parse-item-text';
export { resolveMaterial } from './resolve-material';
export * from './search-materials';
export * from './tool-vocabulary';
