/** An in-memory KeyValueStore. A call rejects, with no effect, when `shouldFail` returns true. */
export function createMemoryStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const runOperation = async (name, key, operation) => {
    await Promise.resolve();
    if (store.shouldFail(name, key)) throw new Error(`Injected failure of ${name}(${key}).`);
    return operation();
  };
  const store = {
    values,
    shouldFail: (_name, _key) => false,
    get: (key) => runOperation('get', key, () => values.get(key) ?? null),
    set: (key, value) => runOperation('set', key, () => void values.set(key, value)),
    remove: (key) => runOperation('remove', key, () => void values.delete(key)),
  };
  return store;
}
