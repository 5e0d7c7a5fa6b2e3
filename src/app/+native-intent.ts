export { redirectSystemPath } from '../features/inbox/redirectSystemPath';
