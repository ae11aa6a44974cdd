import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns the latest result of `readValue`, or undefined while it rejects. */
export function usePolledValue<Value>(readValue: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    const poll = () => readValue().then(setValue, () => setValue(undefined));
    poll();
    const interval = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [readValue]);

  return value;
}
