import type { Frame } from '@/models/map';
import type { ScreenPoint } from '@/services/tiles/viewportCamera';

const CELL_SIZE = 64;
/** Cell coordinates wrap around at this power of two, so that any position has a cell. */
const GRID_SIZE = 16;
const GRID_MASK = GRID_SIZE - 1;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A spatial hash of occupied boxes. Insertion is constant-time, as each scene fills a new one. */
export class CollisionGrid {
  private readonly cells: (Box[] | undefined)[] = new Array(GRID_SIZE * GRID_SIZE).fill(undefined);

  /** `frame` is relative to `origin`. */
  insert(origin: ScreenPoint, frame: Frame): void {
    const left = origin.x + frame.left;
    const top = origin.y + frame.top;
    const box = { left, top, right: left + frame.width, bottom: top + frame.height };
    const lastRow = (box.bottom / CELL_SIZE) | 0;
    const lastColumn = (box.right / CELL_SIZE) | 0;
    for (let row = (top / CELL_SIZE) | 0; row <= lastRow; row++) {
      for (let column = (left / CELL_SIZE) | 0; column <= lastColumn; column++) {
        (this.cells[(row & GRID_MASK) * GRID_SIZE + (column & GRID_MASK)] ??= []).push(box);
      }
    }
  }

  /** Tests `frame` grown by `margin`, which may be negative. Boxes that only touch do not collide. */
  collides(origin: ScreenPoint, frame: Frame, margin: number): boolean {
    const left = origin.x + frame.left - margin;
    const top = origin.y + frame.top - margin;
    const right = left + frame.width + 2 * margin;
    const bottom = top + frame.height + 2 * margin;
    const lastRow = (bottom / CELL_SIZE) | 0;
    const lastColumn = (right / CELL_SIZE) | 0;
    for (let row = (top / CELL_SIZE) | 0; row <= lastRow; row++) {
      for (let column = (left / CELL_SIZE) | 0; column <= lastColumn; column++) {
        const boxes = this.cells[(row & GRID_MASK) * GRID_SIZE + (column & GRID_MASK)];
        if (boxes === undefined) continue;
        for (let index = boxes.length - 1; index >= 0; index--) {
          const box = boxes[index];
          if (top < box.bottom && bottom > box.top && left < box.right && right > box.left) {
            return true;
          }
        }
      }
    }
    return false;
  }
}
