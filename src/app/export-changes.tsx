export { ExportChangesScreen as default } from '../features/export/ExportChangesScreen';
