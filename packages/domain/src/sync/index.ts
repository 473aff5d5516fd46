export * from './merge-rows';
