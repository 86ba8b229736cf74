export * from './edits';
export * from './hooks';
export { importItems, isNewImport } from './importItems';
export { deleteRecord } from './localChanges';
