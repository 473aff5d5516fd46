export * from './hazard-tags';
export * from './project-content';
export * from './step-hazards';
