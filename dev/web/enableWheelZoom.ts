import { tiles as englishText } from '@/i18n/en/tiles';
import { tiles as frenchText } from '@/i18n/fr/tiles';
import { CAMERA_ANIMATION_DURATION_MS } from '@/services/tiles/viewportCamera';

/** A phone has no wheel, so the preview turns scrolling over a map into zoom button presses. */
export function enableWheelZoom(): void {
  let lastZoomTimeMs = -Infinity;

  function handleWheel(event: WheelEvent): void {
    if (!(event.target as Element).closest('[data-testid$="-viewport"]')) return;
    event.preventDefault();
    const isZooming = event.timeStamp - lastZoomTimeMs < CAMERA_ANIMATION_DURATION_MS;
    if (isZooming || Math.abs(event.deltaY) <= Math.abs(event.deltaX)) return;
    lastZoomTimeMs = event.timeStamp;
    const labelKey = event.deltaY < 0 ? 'zoomIn' : 'zoomOut';
    const selectors = [englishText, frenchText].map((text) => `[aria-label="${text[labelKey]}"]`);
    document.querySelector<HTMLElement>(selectors.join())?.click();
  }

  window.addEventListener('wheel', handleWheel, { passive: false });
}
