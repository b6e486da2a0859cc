import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { Point } from '../utils/geometry';

export const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowRight: { x: 1, y: 0 },
};

const SHIFT_STEP_COUNT = 10;

export type NudgeHandler = (direction: Point, stepCount: number) => void;

/** Listens in a browser only. */
export function useArrowKeys(onNudge: NudgeHandler): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const direction = ARROW_DIRECTIONS[event.key];
    const isInDialog = document.activeElement?.closest('[aria-modal]');
    if (!direction || isInDialog || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    onNudge(direction, event.shiftKey ? SHIFT_STEP_COUNT : 1);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const controller = new AbortController();
    window.addEventListener('keydown', (event) => handleKeyDown(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
