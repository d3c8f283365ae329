import { applyDoubleTap, applyTouchMove, NO_ZOOM, type Zoom } from './zoom';

const SIZE = { width: 400, height: 600 };
const DOUBLE_SIZE: Zoom = { scale: 2, offsetX: 0, offsetY: 0 };

/** Moves touches along the horizontal center line. */
function moveTouches(zoom: Zoom, fromXs: number[], toXs: number[]) {
  const buildTouches = (xs: number[]) => xs.map((x) => ({ x, y: 0 }));
  return applyTouchMove(zoom, buildTouches(fromXs), buildTouches(toXs), SIZE);
}

test('a pinch scales around the point between the touches', () => {
  expect(moveTouches(NO_ZOOM, [40, 60], [30, 70])).toEqual({ scale: 2, offsetX: -50, offsetY: 0 });
});

test('a pinch stops at five times the size', () => {
  expect(moveTouches(DOUBLE_SIZE, [-10, 10], [-90, 90]).scale).toBe(5);
});

test('a pinch beyond the largest size does not move the content', () => {
  const zoom = { scale: 5, offsetX: 30, offsetY: 0 };

  expect(moveTouches(zoom, [40, 60], [30, 70])).toEqual(zoom);
});

test('a pinch below the original size resets the zoom', () => {
  expect(moveTouches({ ...DOUBLE_SIZE, offsetX: 80 }, [-90, 90], [-10, 10])).toEqual(NO_ZOOM);
});

test('one touch pans zoomed content', () => {
  const zoom = applyTouchMove(DOUBLE_SIZE, [{ x: 0, y: 0 }], [{ x: 30, y: -20 }], SIZE);

  expect(zoom).toEqual({ scale: 2, offsetX: 30, offsetY: -20 });
});

test('a pan stops at the edge of the content', () => {
  expect(moveTouches(DOUBLE_SIZE, [-190], [190]).offsetX).toBe(200);
});

test('one touch does not pan content of the original size', () => {
  expect(moveTouches(NO_ZOOM, [0], [100])).toEqual(NO_ZOOM);
});

test('lifting one of two touches moves nothing', () => {
  expect(moveTouches(DOUBLE_SIZE, [-50, 50], [50])).toEqual(DOUBLE_SIZE);
});

test('a double tap zooms in and keeps the tapped point in position', () => {
  const zoom = applyDoubleTap(NO_ZOOM, { x: 100, y: -40 }, SIZE);

  expect(zoom).toEqual({ scale: 2.5, offsetX: -150, offsetY: 60 });
});

test('a double tap on zoomed content resets the zoom', () => {
  expect(applyDoubleTap(DOUBLE_SIZE, { x: 100, y: -40 }, SIZE)).toEqual(NO_ZOOM);
});
