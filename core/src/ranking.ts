export type Comparator<T> = (a: T, b: T) => number;

/** Ascending by each key in turn. Text compares by code unit, so every device sorts alike. */
export function rankBy<T>(...keys: ((item: T) => number | string)[]): Comparator<T> {
  return (a, b) => {
    for (const key of keys) {
      const left = key(a);
      const right = key(b);
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  };
}
