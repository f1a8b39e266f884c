import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

const PHONE_WIDTH = 360;
const LARGEST = 1.7;
const SMALLEST = 0.6;
const STEP = 0.95;

export interface Fitting {
  scale: number;
  /** For the frame that the card must fit. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** For the pictures, which get the height that the words leave. */
  pictures: RefObject<View | null>;
}

/** The least height of the pictures. A card with small type gives up more of it. */
export function picturesHeight(scale: number): number {
  return Math.round(56 + 220 * (scale - SMALLEST));
}

/** The largest type at which the card fits, found by stepping down before anything is painted. */
export function useFittingScale(): Fitting {
  const pictures = useRef<View>(null);
  const [fit, setFit] = useState({ scale: 1 });

  useLayoutEffect(() => {
    const height = pictures.current?.getBoundingClientRect?.().height;
    // They grow past their least height only when the words leave room.
    const crowded = height !== undefined && height < picturesHeight(fit.scale) + 1;
    if (crowded && fit.scale > SMALLEST) setFit({ scale: Math.max(SMALLEST, fit.scale * STEP) });
  }, [fit]);

  return {
    scale: fit.scale,
    pictures,
    onLayout: ({ nativeEvent }) =>
      setFit({ scale: Math.max(SMALLEST, Math.min(LARGEST, nativeEvent.layout.width / PHONE_WIDTH)) }),
  };
}
