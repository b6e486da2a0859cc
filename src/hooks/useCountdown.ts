import { useEffect, useEffectEvent, useState } from 'react';

type Countdown = {
  /** 0 when no countdown is running. */
  remainingSeconds: number;
  setRemainingSeconds(seconds: number): void;
};

/** Calls `onTick` after each second, the last time with 0. Unmounting cancels the countdown. */
export function useCountdown(onTick: (remainingSeconds: number) => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    const timeout = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      handleTick(remainingSeconds - 1);
    }, 1000);
    return () => clearTimeout(timeout);
  }, [remainingSeconds]);

  return { remainingSeconds, setRemainingSeconds };
}
