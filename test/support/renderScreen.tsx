import {randomUUID} from 'node:crypto';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import {useContext} from 'react';
import {AppProviders} from '../../src/context/AppProviders';
import {SessionContext} from '../../src/context/sessionContext';
import {signedIn} from '../../src/features/authSlice';
import {SignInScreen} from '../../src/screens/auth/signIn.screen';
import {loadStore} from '../../store';

const Stack = createNativeStackNavigator();

export function buildSession(role = 'owner', status = 'approved') {
  return {
    role,
    user: {id: randomUUID(), email: 'mei@example.com', name: 'Mei Chan', language: 'en'},
    business: {
      id: randomUUID(),
      name: 'Test Factory',
      status,
      rejectReason: null,
      timeZone: 'Asia/Shanghai',
    },
  };
}

function SingleScreenNavigator({component, params}) {
  const isSignedIn = useContext(SessionContext) !== null;
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isSignedIn ? (
          <Stack.Screen name="Subject" component={component} initialParams={params} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Mounts one screen with the real store and providers. It signs in unless `services` hold a saved session. */
export async function renderScreen(
  component,
  services,
  {params = undefined, session = buildSession()} = {},
) {
  const loadingStore = loadStore(services);
  await jest.advanceTimersByTimeAsync(0);
  const store = await loadingStore;
  if (!store.getState().auth.token) {
    store.dispatch(signedIn({token: 'test-token', session}));
  }
  await renderAsync(
    <AppProviders services={services} store={store}>
      <SingleScreenNavigator component={component} params={params} />
    </AppProviders>,
  );
  return {store};
}
