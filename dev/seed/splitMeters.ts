/** Splits `totalMeters` into uneven whole parts that sum to it, the same way on every run. */
export function splitMeters(totalMeters: number, partCount: number): number[] {
  const weights = Array.from(
    { length: partCount },
    (_, index) => 2 + Math.sin(totalMeters + index ** 2),
  );
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let remainingMeters = totalMeters;
  return weights.map((weight) => {
    const meters = Math.round((remainingMeters * weight) / remainingWeight);
    remainingMeters -= meters;
    remainingWeight -= weight;
    return meters;
  });
}
