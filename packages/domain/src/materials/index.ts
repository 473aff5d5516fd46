export * from './materials';
export * from './tool-vocabulary';
