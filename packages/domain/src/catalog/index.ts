export * from './catalog-project';
export * from './toy-template';
