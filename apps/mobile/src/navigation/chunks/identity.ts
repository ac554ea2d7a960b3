export { IdentityQueueScreen } from '../../screens/identity/IdentityQueueScreen';
export { IdentityReviewScreen } from '../../screens/identity/IdentityReviewScreen';
export { IdentityScreen } from '../../screens/identity/IdentityScreen';
