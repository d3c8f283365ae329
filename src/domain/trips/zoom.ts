const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Relative to the center of the view. */
export interface Point {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** The content is scaled around the center of the view, then moved by the offsets. */
export type Zoom = Record<'scale' | 'offsetX' | 'offsetY', number>;

export const NO_ZOOM: Zoom = { scale: 1, offsetX: 0, offsetY: 0 };

/** Limits `offset` so that content scaled by `scale` still covers `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Scales by `factor`, and moves the content that is at `from` to `to`. */
function transformZoom(zoom: Zoom, factor: number, from: Point, to: Point, size: ViewSize): Zoom {
  const scale = Math.min(MAX_SCALE, zoom.scale * factor);
  if (scale <= 1) return NO_ZOOM;
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    offsetX: clampOffset(to.x - (from.x - zoom.offsetX) * appliedFactor, size.width, scale),
    offsetY: clampOffset(to.y - (from.y - zoom.offsetY) * appliedFactor, size.height, scale),
  };
}

/** The center of the first two touches and the distance between them, which is 0 for one touch. */
function measureTouches([first = { x: 0, y: 0 }, second = first]: readonly Point[]): {
  center: Point;
  distance: number;
} {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Pans with one touch and pinches with two. A change in the touch count moves nothing. */
export function applyTouchMove(
  zoom: Zoom,
  previousTouches: readonly Point[],
  touches: readonly Point[],
  size: ViewSize,
): Zoom {
  if (touches.length !== previousTouches.length) return zoom;
  const previous = measureTouches(previousTouches);
  const current = measureTouches(touches);
  const factor = previous.distance > 0 ? current.distance / previous.distance : 1;
  return transformZoom(zoom, factor, previous.center, current.center, size);
}

/** Zooms in on `point`, or out when already zoomed. */
export function applyDoubleTap(zoom: Zoom, point: Point, size: ViewSize): Zoom {
  return zoom.scale > 1 ? NO_ZOOM : transformZoom(zoom, DOUBLE_TAP_SCALE, point, point, size);
}
