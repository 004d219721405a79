import {useRef, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  ResumableZoom,
  type ResumableZoomProps,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_PINCH_SCALE = 6;

/** Pinch and double-tap zoom. The library's own double tap is off, because it zooms to `maxScale`. */
export function ZoomView({
  onSwipe,
  children,
}: PropsWithChildren<Pick<ResumableZoomProps, 'onSwipe'>>) {
  const zoom = useRef<ResumableZoomRefType>(null);

  function toggleZoom({x, y}: {x: number; y: number}) {
    if (zoom.current?.getState().scale === 1) {
      zoom.current.zoom(DOUBLE_TAP_SCALE, {x, y});
    } else {
      zoom.current?.reset();
    }
  }

  return (
    <ResumableZoom
      ref={zoom}
      extendGestures
      maxScale={MAX_PINCH_SCALE}
      tapsEnabled={false}
      onSwipe={onSwipe}>
      <GestureDetector gesture={Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(toggleZoom)}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </ResumableZoom>
  );
}
