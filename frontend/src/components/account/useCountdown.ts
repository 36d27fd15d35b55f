import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts toward a fixed end time, because timers pause while the user is in the mail app. */
export function useCountdown(): Countdown {
  const [endTime, setEndTime] = useState<number | null>(null);
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (endTime === null) return;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) setEndTime(null);
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTime]);

  function startCountdown(durationSeconds: number): void {
    setEndTime(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
