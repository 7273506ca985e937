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
    selectPlace: (selectedPlace) => set({ selectedPlace }),
    showOverlay: (overlay) => set({ overlay, selectedPlace: null }),
    clearOverlay: () => set({ overlay: null }),
  }));
}
