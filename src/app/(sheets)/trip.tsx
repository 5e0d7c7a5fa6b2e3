export { TripEditorScreen as default } from '../../features/trips/TripEditorScreen';
