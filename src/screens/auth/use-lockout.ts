import { useEffect, useState } from 'react';

interface LockoutPeriod {
  cpf: string;
  endsAt: number;
}

interface Lockout {
  /** Zero when `cpf` is not locked. */
  remainingSeconds: number;
  startLockout: (lockedCpf: string, seconds: number) => void;
}

/** Counts down the server's lockout while the form holds the locked `cpf`. */
export function useLockout(cpf: string): Lockout {
  const [period, setPeriod] = useState<LockoutPeriod>();
  const [currentTime, setCurrentTime] = useState(0);
  const remainingMs = period?.cpf === cpf ? period.endsAt - currentTime : 0;
  const isRunning = period !== undefined && period.endsAt > currentTime;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  function startLockout(lockedCpf: string, seconds: number): void {
    const startedAt = Date.now();
    setCurrentTime(startedAt);
    setPeriod({ cpf: lockedCpf, endsAt: startedAt + seconds * 1000 });
  }

  return {
    remainingSeconds: Math.max(0, Math.ceil(remainingMs / 1000)),
    startLockout,
  };
}
