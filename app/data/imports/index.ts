export {
  type DateOrder,
  type ImportPreview,
  type RowError,
  useImportPreview,
} from './preview';
