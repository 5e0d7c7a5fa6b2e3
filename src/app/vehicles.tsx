export { VehiclesScreen as default } from '../features/vehicles/VehiclesScreen';
