/** A seeded generator: a Weyl sequence passed through an integer hash. */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x2c1b3c6d);

  function nextFraction() {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  }

  const nextInteger = (exclusiveMax) => Math.floor(nextFraction() * exclusiveMax);
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(items.length)],
    /** `weights` maps names to integer weights. */
    pickWeighted(weights) {
      const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
      return names[nextInteger(names.length)];
    },
  };
}
