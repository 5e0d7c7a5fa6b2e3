export { VehicleEditorScreen as default } from '../../features/vehicles/VehicleEditorScreen';
