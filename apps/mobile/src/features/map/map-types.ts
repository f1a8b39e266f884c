import type { Position } from '@salon/domain/stores/distance';
import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapView {
  bounds: Bounds;
  /** At zoom 0 the world is 512 points wide. */
  zoom: number;
}

export interface MapMarker extends Position {
  key: string;
  /** Its name for screen readers, which changes whenever its drawing does. */
  label: string;
  drawing: ReactNode;
  /** Without it, the marker is only a picture. */
  onPress?: () => void;
}

export interface StoreMapProps {
  /** The map moves to show these whenever they are a new array. */
  frame: Bounds;
  markers: readonly MapMarker[];
  /** The buttons that lie over the map. On the web, pins keep clear of them. */
  controls: RefObject<View | null>;
  /** After each move has ended. */
  onView: (view: MapView) => void;
  /** There is no key, or the map did not load. */
  onFail: () => void;
}

export const MAP_LOAD_TIMEOUT_MS = 15_000;
/** Keeps the pins at a frame's edge whole. */
export const FRAME_PADDING = 56;
