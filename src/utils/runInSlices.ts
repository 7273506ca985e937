/** A computation that yields wherever it may be interrupted. */
export type SlicedTask<Result> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 6;

/** Resolves after the event loop has handled pending input and rendering. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in slices of about SLICE_DURATION_MS, so that it never holds a frame. */
export async function runInSlices<Result>(task: SlicedTask<Result>): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}

/** Runs the remainder of `task` without interruption. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
