import { useEffect, useState } from 'react';

const IDLE_TIMEOUT_MS = 10 * 60_000;
const INPUT_EVENTS = ['pointermove', 'pointerdown', 'keydown', 'wheel'];

/** Whether the page has received no pointer or keyboard input for `IDLE_TIMEOUT_MS`. */
export function useIsUserIdle(): boolean {
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    let timer: number | undefined;

    function restartTimer(): void {
      setIsIdle(false);
      clearTimeout(timer);
      timer = window.setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    }

    restartTimer();
    for (const eventName of INPUT_EVENTS) {
      addEventListener(eventName, restartTimer, {
        capture: true,
        signal: controller.signal,
      });
    }
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, []);

  return isIdle;
}
