export * from './active-project';
export * from './fields';
export * from './image-keys';
export * from './part';
export * from './profile';
export * from './project';
export * from './scan';
export * from './toy-rescue';
