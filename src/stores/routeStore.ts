import { createStore, type StoreApi } from 'zustand';
import type { Place } from '@/models/place';
import type { RouteRequest } from '@/models/route';
import type { Trip } from '@/models/trip';
import { deleteLastTrip, writeLastTrip } from '@/services/database/lastTripTable';
import type { StoreDependencies } from './StoreDependencies';

export type RouteEndpoint = 'origin' | 'destination';

export interface RouteState {
  /** The planner's inputs. */
  origin: Place | null;
  destination: Place | null;
  avoidedLineIds: string[];
  /** The trip that Route Result shows. It survives a restart. */
  trip: Trip | null;
  setEndpoint: (endpoint: RouteEndpoint, place: Place) => void;
  swapEndpoints: () => void;
  setAvoidedLineIds: (lineIds: string[]) => void;
  /** Makes `trip` current and fills the planner from it, without storing it. */
  loadTrip: (trip: Trip) => void;
  startTrip: (request: RouteRequest) => Promise<void>;
  selectOption: (optionIndex: number) => Promise<void>;
  /** Empties both endpoints and deletes the stored trip. */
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
      if (trip && isStorageReady())
        await saveChange((connection) => writeLastTrip(connection, trip));
    }

    return {
      origin: null,
      destination: null,
      avoidedLineIds: [],
      trip: null,
      setEndpoint: (endpoint, place) => set({ [endpoint]: place }),
      swapEndpoints: () => set({ origin: get().destination, destination: get().origin }),
      setAvoidedLineIds: (avoidedLineIds) => set({ avoidedLineIds }),
      loadTrip(trip) {
        const { origin, destination, avoidedLineIds } = trip.request;
        set({ trip, origin, destination, avoidedLineIds });
      },
      startTrip(request) {
        const plannedAt = services.getCurrentTime().toISOString();
        get().loadTrip({ request, optionIndex: 0, plannedAt });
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
