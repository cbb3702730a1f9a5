/** Taps and long presses with a mouse or a finger, which maplibre-gl does not tell apart. */
import type { ScreenPoint } from '../../core/map/scene';

const LONG_PRESS_MS = 450;
const SLOP_PX = 6;

export function watchPresses(
  canvas: HTMLElement,
  onPress: (point: ScreenPoint, isLong: boolean) => void,
): void {
  let press: { point: ScreenPoint; timer: number } | null = null;

  function cancel() {
    window.clearTimeout(press?.timer);
    press = null;
  }

  function finish(isLong: boolean) {
    if (press) onPress(press.point, isLong);
    cancel();
  }

  canvas.addEventListener('pointerdown', ({ isPrimary, button, offsetX: x, offsetY: y }) => {
    cancel();
    if (!isPrimary || button !== 0) return;
    press = { point: { x, y }, timer: window.setTimeout(() => finish(true), LONG_PRESS_MS) };
  });
  canvas.addEventListener('pointermove', ({ offsetX, offsetY }) => {
    if (press && Math.hypot(offsetX - press.point.x, offsetY - press.point.y) > SLOP_PX) cancel();
  });
  canvas.addEventListener('pointerup', () => finish(false));
  canvas.addEventListener('pointerleave', cancel);
}
