import type { Ratings } from '../stores/use-ratings';
import type { Waits } from '../stores/use-waits';

/** What the map and the list say about each store. */
export interface Layer {
  shows: 'stores' | 'satisfaction';
  /** False until the first reply, when "No count" or a grey face would be a guess. */
  known: boolean;
  waits: Waits['byStore'];
  ratings: Ratings['byStore'];
  nowMs: number;
}
