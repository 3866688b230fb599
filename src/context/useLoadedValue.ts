import {useEffect, useState} from 'react';

/**
 * Calls `loadValue` once and returns its result, or undefined until then. A rejection is thrown
 * to the error boundary.
 */
export function useLoadedValue<T>(loadValue: () => Promise<T>): T | undefined {
  const [promise] = useState(loadValue);
  const [result, setResult] = useState<PromiseSettledResult<T>>();

  useEffect(() => {
    Promise.allSettled([promise]).then(([settledResult]) =>
      setResult(settledResult),
    );
  }, [promise]);

  if (result?.status === 'rejected') {
    throw result.reason;
  }
  return result?.value;
}
