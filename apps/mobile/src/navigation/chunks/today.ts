export { RecapScreen } from '../../screens/today/RecapScreen';
export { TodayScreen } from '../../screens/today/TodayScreen';
