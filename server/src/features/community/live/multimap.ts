/** A set of values for each key. A key takes no memory once its last value is deleted. */
export class Multimap<Value> {
  private readonly sets = new Map<string, Set<Value>>();

  add(key: string, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: string, value: Value): void {
    const values = this.sets.get(key);
    values?.delete(value);
    if (values?.size === 0) {
      this.sets.delete(key);
    }
  }

  /** In the order in which they were added. */
  get(key: string): Value[] {
    return [...(this.sets.get(key) ?? [])];
  }

  values(): Value[] {
    return [...this.sets.values()].flatMap((values) => [...values]);
  }
}
