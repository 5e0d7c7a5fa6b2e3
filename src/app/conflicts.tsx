export { ConflictsScreen as default } from '../features/sync/ConflictsScreen';
