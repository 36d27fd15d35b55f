/** For calls whose failure must not disturb playback and that the user cannot act on. */
export function logFailure(operationName: string, operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
