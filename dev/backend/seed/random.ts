import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type NonEmptyArray<Item> = readonly [Item, ...Item[]];

export type Random = {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (truePercentage: number) => boolean;
  drawItem: <Item>(items: NonEmptyArray<Item>) => Item;
};

/** The same `seed` gives the same sequence on every JavaScript engine. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);

  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: (truePercentage) => uniformInt(generator, 1, 100) <= truePercentage,
    drawItem: (items) => items[uniformInt(generator, 0, items.length - 1)] ?? items[0],
  };
}
