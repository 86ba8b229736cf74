export { type ExportFormat, shareExport } from './shareExport';
