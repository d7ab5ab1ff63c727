import { useEffect, useState } from 'react';

const patienceMs = 400;
let waitsOnShow = 0;

/**
 * False for the first moment of a wait. Most end within it, and a sign of waiting would only
 * flash and hold up the document. A wait that takes over from a long one shows at once.
 */
export function useOutOfPatience(): boolean {
  const [late, setLate] = useState(waitsOnShow > 0);
  useEffect(() => {
    if (late) {
      waitsOnShow++;
      return () => void waitsOnShow--;
    }
    const timer = setTimeout(() => setLate(true), patienceMs);
    return () => clearTimeout(timer);
  }, [late]);
  return late;
}
