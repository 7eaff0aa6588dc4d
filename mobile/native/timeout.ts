/** Resolves to null if `promise` has not settled after `timeoutMs`. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
