export { MileageRateEditorScreen as default } from '../../features/mileageRates/MileageRateEditorScreen';
