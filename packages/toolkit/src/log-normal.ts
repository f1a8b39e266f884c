/** A positive number around `mean` with a long upper tail, whose standard deviation is `variation` times the mean. */
export function logNormal(random: () => number, mean: number, variation: number): number {
  const spread = Math.sqrt(Math.log(1 + variation ** 2));
  const normal = Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  return mean * Math.exp(spread * normal - spread ** 2 / 2);
}
