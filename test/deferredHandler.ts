/** A route handler whose response waits until the test calls `respond`. */
export function createDeferredHandler<Result>() {
  let markRequested: () => void;
  let resolveResponse: (result: Result) => void;
  const requested = new Promise<void>(resolve => (markRequested = resolve));
  const response = new Promise<Result>(resolve => (resolveResponse = resolve));
  return {
    requested,
    respond: (result: Result) => resolveResponse(result),
    handleRequest() {
      markRequested();
      return response;
    },
  };
}
