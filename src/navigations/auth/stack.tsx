import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRef} from 'react';
import type {ScreenParams} from '../../../models/navigation';
import {CodeSignInScreen} from '../../screens/auth/codeSignIn.screen';
import {ResetPasswordScreen} from '../../screens/auth/resetPassword.screen';
import {SignInScreen} from '../../screens/auth/signIn.screen';
import {SignUpScreen} from '../../screens/auth/signUp.screen';
import {TypedEmailContext} from '../../screens/auth/typedEmailContext';

const Stack = createNativeStackNavigator<ScreenParams>();

export function AuthStack() {
  const typedEmail = useRef('');
  return (
    <TypedEmailContext value={typedEmail}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </TypedEmailContext>
  );
}
