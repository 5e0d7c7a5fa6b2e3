const lastOperations = new WeakMap<object, Promise<unknown>>();

/** Starts `operation` once every earlier operation on `resource` has settled. It is not reentrant. */
export function runExclusively<Result>(resource: object, operation: () => Promise<Result>): Promise<Result> {
  const result = (lastOperations.get(resource) ?? Promise.resolve()).then(operation, operation);
  lastOperations.set(resource, result);
  return result;
}
