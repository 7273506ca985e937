import type { Place } from './place';

/** What the user asked for and chose. Routes are recomputed from it, never stored. */
export interface Trip {
  origin: Place;
  destination: Place;
  /** Index of the selected route in the plan. */
  optionIndex: number;
  /** ISO 8601. */
  plannedAt: string;
}
