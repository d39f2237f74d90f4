import { useEffect, useState } from 'react';

interface AsyncResult<Data> {
  data?: Data;
  error?: Error;
}

/** Calls `load` on mount. Declare `load` outside the component, so that its identity is stable. */
export function useAsyncResult<Data>(
  load: () => Promise<Data>,
): AsyncResult<Data> {
  const [result, setResult] = useState<AsyncResult<Data>>({});
  useEffect(() => {
    load().then(
      data => setResult({ data }),
      (error: Error) => setResult({ error }),
    );
  }, [load]);
  return result;
}
