export { ChecklistScreen as default } from '../features/checklist/ChecklistScreen';
