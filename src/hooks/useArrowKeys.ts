import type { Point } from '../utils/geometry';
import { useWindowEvent } from './useWindowEvent';

export const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowRight: { x: 1, y: 0 },
};

const SHIFT_STEP_COUNT = 10;

export type NudgeHandler = (direction: Point, stepCount: number) => void;

export function useArrowKeys(onNudge: NudgeHandler): void {
  useWindowEvent('keydown', (event) => {
    const direction = ARROW_DIRECTIONS[event.key];
    const isInDialog = document.activeElement?.closest('[aria-modal]');
    if (!direction || isInDialog || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    onNudge(direction, event.shiftKey ? SHIFT_STEP_COUNT : 1);
  });
}
