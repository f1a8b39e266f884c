import type { Ratings } from '../stores/use-ratings';
import type { Waits } from '../stores/use-waits';

/** What the map and the list say about each store. */
export interface Layer {
  shows: 'stores' | 'satisfaction';
  waits: Waits['byStore'];
  ratings: Ratings['byStore'];
  nowMs: number;
}
