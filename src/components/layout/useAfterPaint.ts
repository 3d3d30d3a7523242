import { startTransition, useEffect, useState } from 'react';

/** Follows a value once the frame is painted. useDeferredValue would start sooner, and could hold that frame up. */
export function useAfterPaint<T>(value: T, initial: T = value): T {
  const [followed, setFollowed] = useState(initial);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setFollowed(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return followed;
}
