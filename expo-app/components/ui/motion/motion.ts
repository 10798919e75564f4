import { useLayoutEffect, useRef, type ReactNode } from 'react';

export const PULSE_DURATION_MS = 900;
export const PULSE_MIN_OPACITY = 0.4;
export const FLASH_DURATION_MS = 1200;
export const FLASH_OPACITY = 0.3;
export const GLIDE_DURATION_MS = 450;

export interface FlashProps {
  value: string | number | null;
  /** In a List, the id of the row, so that a recycled row does not flash. */
  itemId?: string;
}

export interface GlideProps {
  index: number;
  itemId: string;
  children: ReactNode;
}

/** Calls `onChange` when `value` changes while `itemId` stays the same. */
export function useValueChange<Value>(
  itemId: string | undefined,
  value: Value,
  onChange: (previousValue: Value) => void,
): void {
  const previousRef = useRef({ itemId, value });
  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, value };
    if (previous.itemId === itemId && previous.value !== value) onChange(previous.value);
  });
}
