export { TaxHelperScreen as default } from '../features/taxHelper/TaxHelperScreen';
