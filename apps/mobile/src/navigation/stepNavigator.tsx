export { createNativeStackNavigator as createStepNavigator } from '@react-navigation/native-stack';
