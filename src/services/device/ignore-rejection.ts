/** For optional native effects, whose failure the user can do nothing about. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
