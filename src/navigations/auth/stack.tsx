import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '../../../models/navigation';
import {CodeSignInScreen} from '../../screens/auth/codeSignIn.screen';
import {ResetPasswordScreen} from '../../screens/auth/resetPassword.screen';
import {SignInScreen} from '../../screens/auth/signIn.screen';
import {SignUpScreen} from '../../screens/auth/signUp.screen';

const Stack = createNativeStackNavigator<ScreenParams>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
