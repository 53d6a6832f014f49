/** Works a value out once for each key. It lives only as long as one response's transaction. */
export class Memo<Value> {
  private readonly values = new Map<string, Value>();

  get(key: string, compute: () => Value): Value {
    if (!this.values.has(key)) this.values.set(key, compute());
    return this.values.get(key) as Value;
  }
}
