import { createStore, type StoreApi } from 'zustand';
import type { MapOverlay } from '@/models/map';
import type { Place } from '@/models/place';

export interface MapState {
  /** The place whose sheet is open. */
  selectedPlace: Place | null;
  overlay: MapOverlay | null;
  selectPlace: (place: Place | null) => void;
  /** Also closes the Place Sheet. */
  showOverlay: (overlay: MapOverlay) => void;
  clearOverlay: () => void;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore((set) => ({
    selectedPlace: null,
    overlay: null,
    // The copy makes a repeated selection a change, so that the map centers on it again.
    selectPlace: (place) => set({ selectedPlace: place && { ...place } }),
    showOverlay: (overlay) => set({ overlay, selectedPlace: null }),
    clearOverlay: () => set({ overlay: null }),
  }));
}
