import {useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Button, Text} from 'react-native';
import {useServerTime} from '../../src/hooks/useServerTime';
import {Screen} from '../../src/screens/layout/Screen';
import {createFakeServices} from '../support/fakeServices';
import {renderScreen} from '../support/renderScreen';

const Stack = createNativeStackNavigator();
const LINKED_STATE = {routes: [{name: 'List'}, {name: 'Detail'}]};

const Clock = () => <Text testID="clock">{useServerTime(1000)}</Text>;
const DetailScreen = () => <Screen title="Detail" />;

function ListScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="List">
      <Clock />
      <Button title="Open detail" onPress={() => navigation.navigate('Detail')} />
      <Button title="Open link" onPress={() => navigation.reset(LINKED_STATE)} />
    </Screen>
  );
}

function TestStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
    </Stack.Navigator>
  );
}

const pressButton = name => fireEventAsync.press(screen.getByRole('button', {name}));
const queryClock = () => screen.queryByTestId('clock', {includeHiddenElements: true});

beforeEach(() => renderScreen(TestStack, createFakeServices()));

test("the screen beneath a link's destination mounts its content when it is first focused", async () => {
  await pressButton('Open link');
  expect(queryClock()).toBeNull();

  await pressButton('Back');

  expect(queryClock()).toBeOnTheScreen();
});

test('a clock does not tick on a covered screen', async () => {
  const startTime = Date.now();
  await pressButton('Open detail');

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(queryClock()).toHaveTextContent(String(startTime));
});

test('a clock is current as soon as its screen is focused again', async () => {
  await pressButton('Open detail');
  await act(() => jest.advanceTimersByTimeAsync(5500));

  await pressButton('Back');

  expect(queryClock()).toHaveTextContent(String(Date.now()));
});
