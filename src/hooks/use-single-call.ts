import { useRef } from 'react';

/** Returns a function that runs only the first callback that it receives, so that a double tap acts once. */
export function useSingleCall(): (callback: () => void) => void {
  const hasRunRef = useRef(false);
  return (callback) => {
    if (hasRunRef.current) return;
    hasRunRef.current = true;
    callback();
  };
}
