import {CodeScreen} from '~screens/onboarding/CodeScreen';
import {PhoneScreen} from '~screens/onboarding/PhoneScreen';
import {WelcomeScreen} from '~screens/onboarding/WelcomeScreen';
import {Stack, STACK_OPTIONS} from './stack';

export const SignInNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Phone" component={PhoneScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);
