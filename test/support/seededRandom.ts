import seedrandom from 'seedrandom';

export class SeededRandom {
  private readonly nextFloat: () => number;

  constructor(seed: number | string) {
    this.nextFloat = seedrandom.alea(String(seed));
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFloat() * (max - min + 1));
  }

  pickBoolean(trueProbability = 0.5): boolean {
    return this.nextFloat() < trueProbability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  /** Picks a key with a probability in proportion to its integer weight. */
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.pickItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }
}
