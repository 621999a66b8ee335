/** A seeded linear congruential generator, so that a schedule repeats exactly. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
    // The first values of neighbouring seeds are correlated.
    Array.from({ length: 10 }, () => this.nextFraction());
  }

  nextFraction() {
    this.state = (this.state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return this.state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number) {
    return this.nextFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.nextInteger(0, items.length - 1)];
  }
}
