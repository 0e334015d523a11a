import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

export interface HoldControls {
  startHold(): void;
  endHold(): void;
}

/** Follows `value`, except from `startHold` until `releaseDelayMs` after `endHold`. `value` must be memoized. */
export function useHeldValue<Value>(value: Value, releaseDelayMs: number): [Value, HoldControls] {
  const [isHeld, setIsHeld] = useState(false);
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);

  const controls = useMemo(() => {
    const endHold = debounce(() => setIsHeld(false), releaseDelayMs);
    function startHold() {
      endHold.cancel();
      setIsHeld(true);
    }
    return { startHold, endHold };
  }, [releaseDelayMs]);
  useEffect(() => controls.endHold.cancel, [controls]);

  return [heldValue, controls];
}
