export * from './illustration';
export * from './meshes';
export * from './palette';
export * from './points';
export * from './surfaces';
export * from './transforms';
