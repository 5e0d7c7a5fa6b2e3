export { InboxReviewScreen as default } from '../../features/inbox/InboxReviewScreen';
