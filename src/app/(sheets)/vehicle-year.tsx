export { VehicleYearScreen as default } from '../../features/vehicles/VehicleYearScreen';
