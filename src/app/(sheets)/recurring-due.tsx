export { DueDateScreen as default } from '../../features/recurring/DueDateScreen';
