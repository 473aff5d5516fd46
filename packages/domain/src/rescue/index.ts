export * from './infer-stop-conditions';
export * from './suggest-toy-type';
