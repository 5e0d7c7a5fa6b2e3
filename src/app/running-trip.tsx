export { RunningTripScreen as default } from '../features/trips/RunningTripScreen';
