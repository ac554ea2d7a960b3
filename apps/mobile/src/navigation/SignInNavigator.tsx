import { NavigationContainer } from '@react-navigation/native';
import { CodeStep } from '../screens/auth/CodeStep';
import { NewPinStep } from '../screens/auth/NewPinStep';
import { PhoneStep } from '../screens/auth/PhoneStep';
import { PinStep } from '../screens/auth/PinStep';
import type { SignInSteps } from '../screens/auth/steps';
import { createStepNavigator } from './stepNavigator';

const Steps = createStepNavigator<SignInSteps>();

export function SignInNavigator() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        <Steps.Screen name="Phone" component={PhoneStep} />
        <Steps.Screen name="Code" component={CodeStep} />
        <Steps.Screen name="NewPin" component={NewPinStep} />
        <Steps.Screen name="Pin" component={PinStep} />
      </Steps.Navigator>
    </NavigationContainer>
  );
}
