import { useEffect, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";

const SECOND_MS = 1000;

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Starts on mount. Each tick reads the clock, since timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(clock.getNow);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round(
        (clock.getNow().getTime() - startedAt.getTime()) / SECOND_MS,
      );
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, startedAt, durationSeconds]);

  function restartCountdown(): void {
    setStartedAt(clock.getNow());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
