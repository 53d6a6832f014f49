const MOST_AT_ONCE = 32;

export interface Call<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Serves calls in turns, one turn at a time. Once `serve` is ready to start it calls `gather`, which gives the
 * calls that have arrived by then, in order. It settles each of them, or throws to fail them all.
 */
export function inTurns<Item, Result>(
  serve: (gather: () => Call<Item, Result>[]) => Promise<void>,
): (item: Item) => Promise<Result> {
  const waiting: Call<Item, Result>[] = [];
  let draining = false;

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      const turn = waiting.splice(0, 1);
      try {
        await serve(() => {
          turn.push(...waiting.splice(0, MOST_AT_ONCE - 1));
          return turn;
        });
      } catch (error) {
        for (const { reject } of turn) reject(error);
      }
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) void drain();
    });
}
