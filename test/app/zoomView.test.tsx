import {act, renderAsync, screen} from '@testing-library/react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {ZoomView} from '../../src/components/files/ZoomView';

function doubleTap() {
  const {gesture} = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  return act(async () => {
    fireGestureHandler(gesture);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

const getTransform = () => getAnimatedStyle(screen.getByTestId('root')).transform;

beforeEach(() => renderAsync(<ZoomView />, {wrapper: GestureHandlerRootView}));

test('a double tap zooms to 2.5 times', async () => {
  await doubleTap();

  expect(getTransform()).toContainEqual({scale: 2.5});
});

test('a second double tap fits the image again', async () => {
  await doubleTap();

  await doubleTap();

  expect(getTransform()).toContainEqual({scale: 1});
});
