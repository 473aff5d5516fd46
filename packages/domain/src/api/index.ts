export * from './account';
export * from './errors';
export * from './media';
export * from './projects';
export * from './rescue';
export * from './sync';
