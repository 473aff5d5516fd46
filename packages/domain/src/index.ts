export * from './api';
export * from './catalog';
export * from './entities';
export * from './matching';
export * from './materials';
export * from './plans';
export * from './rescue';
export * from './safety';
