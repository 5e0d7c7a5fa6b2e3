export { BusinessYearScreen as default } from '../../features/reports/BusinessYearScreen';
