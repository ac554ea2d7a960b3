export { CodeBlocksScreen } from '../../screens/users/CodeBlocksScreen';
export { DeletionRequestsScreen } from '../../screens/users/DeletionRequestsScreen';
export { ReviewAccountScreen } from '../../screens/users/ReviewAccountScreen';
export { UserFormScreen } from '../../screens/users/UserFormScreen';
export { UserImportScreen } from '../../screens/users/UserImportScreen';
export { UserScreen } from '../../screens/users/UserScreen';
export { UsersScreen } from '../../screens/users/UsersScreen';
