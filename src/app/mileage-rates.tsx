export { MileageRatesScreen as default } from '../features/mileageRates/MileageRatesScreen';
