export * from './hazard-tags';
