import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  applyDoubleTap,
  applyTouchMove,
  NO_ZOOM,
  type Point,
  type ViewSize,
} from '../../../domain/trips/zoom';

const DOUBLE_TAP_INTERVAL_MS = 300;
const MAX_TAP_DISTANCE_POINTS = 12;

interface ZoomableViewProps {
  size: ViewSize;
  /** A change to `false` resets the zoom. */
  isZoomed: boolean;
  /** Reports `true` from the start of a pinch, so that a parent can stop scrolling in time. */
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom. Dragging pans only while zoomed, so that a pager can swipe. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const { size, isZoomed, onZoomChange } = props;
  // A read of `displayedZoom` can lag behind its latest write, so gestures continue from this ref.
  const zoom = useRef(NO_ZOOM);
  const displayedZoom = useSharedValue(NO_ZOOM);
  const viewCenterOnPage = useRef<Point>({ x: 0, y: 0 });
  const previousTouches = useRef<Point[]>([]);
  /** `null` once the gesture is a drag or a pinch. */
  const tapPoint = useRef<Point | null>(null);
  const previousTapAt = useRef(0);

  useEffect(() => {
    if (isZoomed) return;
    zoom.current = NO_ZOOM;
    displayedZoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, displayedZoom]);

  function listTouches({ nativeEvent }: GestureResponderEvent): Point[] {
    const { x, y } = viewCenterOnPage.current;
    return nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - x, y: pageY - y }));
  }

  function startGesture(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const point = { x: locationX - size.width / 2, y: locationY - size.height / 2 };
    viewCenterOnPage.current = { x: pageX - point.x, y: pageY - point.y };
    tapPoint.current = point;
  }

  function addTouch(event: GestureResponderEvent): void {
    previousTouches.current = listTouches(event);
    if (previousTouches.current.length < 2) return;
    tapPoint.current = null;
    onZoomChange(true);
  }

  function moveTouches(event: GestureResponderEvent): void {
    const touches = listTouches(event);
    const [touch] = touches;
    const tap = tapPoint.current;
    if (touch && tap && Math.hypot(touch.x - tap.x, touch.y - tap.y) > MAX_TAP_DISTANCE_POINTS) {
      tapPoint.current = null;
    }
    zoom.current = applyTouchMove(zoom.current, previousTouches.current, touches, size);
    previousTouches.current = touches;
    displayedZoom.set(zoom.current);
  }

  function endGesture(): void {
    const tap = tapPoint.current;
    const isDoubleTap = tap !== null && Date.now() - previousTapAt.current < DOUBLE_TAP_INTERVAL_MS;
    previousTapAt.current = tap && !isDoubleTap ? Date.now() : 0;
    if (isDoubleTap) {
      zoom.current = applyDoubleTap(zoom.current, tap, size);
      displayedZoom.set(withTiming(zoom.current));
    }
    onZoomChange(zoom.current.scale > 1);
  }

  function cancelGesture(): void {
    tapPoint.current = null;
    endGesture();
  }

  const animatedStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, scale } = displayedZoom.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <View
      style={[styles.frame, size]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderStart={addTouch}
      onResponderMove={moveTouches}
      onResponderRelease={endGesture}
      onResponderTerminate={cancelGesture}
    >
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        {props.children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As the touch target, the frame is the origin of `locationX`, not the transformed content.
  frame: { overflow: 'hidden', pointerEvents: 'box-only' },
});
