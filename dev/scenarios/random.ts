export interface Random {
  /** Returns a number from 0 inclusive to 1 exclusive. */
  getFraction(): number;
  /** Returns an integer from `minimum` to `maximum`, both inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 32;

/** Returns a linear congruential generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  const getFraction = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / MODULUS;
  };
  const getInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getFraction,
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('Cannot pick an item: items.length=0');
      return item;
    },
  };
}
