import { useEffect, useState } from 'react';

/** A value once it has stopped changing for a moment. */
export function useSettled<Value>(value: Value, quietMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, quietMs, value);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
