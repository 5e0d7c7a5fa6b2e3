export { StopTripScreen as default } from '../../features/trips/StopTripScreen';
