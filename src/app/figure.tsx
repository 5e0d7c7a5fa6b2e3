export { FigureScreen as default } from '../features/reports/FigureScreen';
