import type { Frame } from '@/models/map';
import type { ScreenPoint } from '@/services/tiles/viewportCamera';

const CELL_SIZE = 64;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * A uniform grid of occupied boxes. It is rebuilt for each scene, where an R-tree's insertions
 * would cost more than its queries save. Boxes outside `area` go to the border cells.
 */
export class CollisionGrid {
  private readonly cells: (Box[] | undefined)[];
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor(private readonly area: Frame) {
    this.columnCount = Math.ceil(area.width / CELL_SIZE);
    this.rowCount = Math.ceil(area.height / CELL_SIZE);
    this.cells = new Array(this.columnCount * this.rowCount);
  }

  /** `frame` is relative to `origin`. */
  insert(origin: ScreenPoint, frame: Frame): void {
    const left = origin.x + frame.left;
    const top = origin.y + frame.top;
    const right = left + frame.width;
    const bottom = top + frame.height;
    const box = { left, top, right, bottom };
    const firstColumn = this.getColumn(left);
    const lastColumn = this.getColumn(right);
    const lastRow = this.getRow(bottom);
    for (let row = this.getRow(top); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        (this.cells[row * this.columnCount + column] ??= []).push(box);
      }
    }
  }

  /** Tests `frame` grown by `margin`, which may be negative. Boxes that only touch do not collide. */
  collides(origin: ScreenPoint, frame: Frame, margin: number): boolean {
    const left = origin.x + frame.left - margin;
    const top = origin.y + frame.top - margin;
    const right = left + frame.width + 2 * margin;
    const bottom = top + frame.height + 2 * margin;
    const firstColumn = this.getColumn(left);
    const lastColumn = this.getColumn(right);
    const lastRow = this.getRow(bottom);
    for (let row = this.getRow(top); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const boxes = this.cells[row * this.columnCount + column];
        if (boxes === undefined) continue;
        for (let index = 0; index < boxes.length; index++) {
          const box = boxes[index];
          if (left < box.right && right > box.left && top < box.bottom && bottom > box.top) {
            return true;
          }
        }
      }
    }
    return false;
  }

  private getColumn(x: number): number {
    const column = ((x - this.area.left) / CELL_SIZE) | 0;
    return column < 0 ? 0 : column < this.columnCount ? column : this.columnCount - 1;
  }

  private getRow(y: number): number {
    const row = ((y - this.area.top) / CELL_SIZE) | 0;
    return row < 0 ? 0 : row < this.rowCount ? row : this.rowCount - 1;
  }
}
