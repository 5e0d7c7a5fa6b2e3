export { UnassignedScreen as default } from '../features/records/UnassignedScreen';
