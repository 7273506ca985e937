import RBush from 'rbush';

import type { RoundedShape } from '@/models/diagram';
import { padBounds, type Bounds } from '@/services/geo/bounds';

import { getShapeBounds, measureGap } from './shapes';

/** A spatial index of values that each occupy one or more shapes. */
export class ShapeIndex<Value> {
  private readonly tree = new RBush<Bounds & { shape: RoundedShape; value: Value }>();

  insert(shapes: readonly RoundedShape[], value: Value): void {
    for (const shape of shapes) this.tree.insert({ ...getShapeBounds(shape), shape, value });
  }

  /** Lists the distinct values that are less than `clearance` away from any of `shapes`. */
  listNear(shapes: readonly RoundedShape[], clearance: number): Value[] {
    const values = new Set<Value>();
    for (const shape of shapes) {
      for (const entry of this.tree.search(padBounds(getShapeBounds(shape), clearance))) {
        if (!values.has(entry.value) && measureGap(shape, entry.shape) < clearance) {
          values.add(entry.value);
        }
      }
    }
    return [...values];
  }

  isClear(shapes: readonly RoundedShape[], clearance: number): boolean {
    return shapes.every((shape) => this.listNear([shape], clearance).length === 0);
  }
}
