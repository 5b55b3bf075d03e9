/** Computes one value per object, such as a prepared query per database, and keeps it as long as the object. */
export function memoizeByObject<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? computeValue(key);
    values.set(key, value);
    return value;
  };
}
