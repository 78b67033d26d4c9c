export interface Dice {
  /** From 0 up to 1. */
  roll(): number;
  id(): string;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed always gives the same rolls. */
export function dice(seed: number): Dice {
  let state = seed;
  const roll = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const hex = (digits: number): string =>
    Math.floor(roll() * 16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return {
    roll,
    id: () => `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)] as Item,
  };
}
