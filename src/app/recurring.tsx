export { RecurringScreen as default } from '../features/recurring/RecurringScreen';
