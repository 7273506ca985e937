import { createStore, type StoreApi } from 'zustand';
import type { Place } from '@/models/place';
import type { Trip } from '@/models/trip';
import { deleteLastTrip, writeLastTrip } from '@/services/database/lastTripTable';
import { getPlaceKey } from '@/services/places/placeKey';
import type { StoreDependencies } from './StoreDependencies';

export type RouteEndpoint = 'origin' | 'destination';

export interface RouteState {
  /** The planner's two fields. */
  origin: Place | null;
  destination: Place | null;
  /** The trip that Route Result shows. It survives a restart. */
  trip: Trip | null;
  setEndpoint: (endpoint: RouteEndpoint, place: Place) => void;
  /** Swaps the endpoints if both are set and `place` is the opposite one: the return trip. */
  setOrSwapEndpoint: (endpoint: RouteEndpoint, place: Place) => void;
  swapEndpoints: () => void;
  /** Makes `trip` current and fills the planner from it, without storing it. */
  loadTrip: (trip: Trip) => void;
  startTrip: (origin: Place, destination: Place) => Promise<void>;
  selectOption: (optionIndex: number) => Promise<void>;
  /** Empties both fields and deletes the stored trip. */
  clearTrip: () => Promise<void>;
}

export function createRouteStore({
  services,
  isStorageReady,
  saveChange,
}: StoreDependencies): StoreApi<RouteState> {
  return createStore((set, get) => {
    /** Routing never depends on the database: the trip is shown even if storing it fails. */
    async function storeCurrentTrip(): Promise<void> {
      const { trip } = get();
      if (!trip || !isStorageReady()) return;
      await saveChange((connection) => writeLastTrip(connection, trip));
    }

    return {
      origin: null,
      destination: null,
      trip: null,
      setEndpoint: (endpoint, place) => set({ [endpoint]: place }),
      setOrSwapEndpoint(endpoint, place) {
        const opposite = get()[endpoint === 'origin' ? 'destination' : 'origin'];
        if (get()[endpoint] && opposite && getPlaceKey(opposite) === getPlaceKey(place)) {
          get().swapEndpoints();
        }
        get().setEndpoint(endpoint, place);
      },
      swapEndpoints: () => set({ origin: get().destination, destination: get().origin }),
      loadTrip: (trip) => set({ trip, origin: trip.origin, destination: trip.destination }),
      startTrip(origin, destination) {
        const plannedAt = services.getCurrentTime().toISOString();
        get().loadTrip({ origin, destination, optionIndex: 0, plannedAt });
        return storeCurrentTrip();
      },
      selectOption(optionIndex) {
        set(({ trip }) => ({ trip: trip && { ...trip, optionIndex } }));
        return storeCurrentTrip();
      },
      async clearTrip() {
        const resetState = (): void => set({ origin: null, destination: null, trip: null });
        if (get().trip && isStorageReady()) await saveChange(deleteLastTrip, resetState);
        else resetState();
      },
    };
  });
}
