/** The least round number that holds `highest`, and whose half is round too. */
export function axisTop(highest: number) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 1)));
  const step = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((each) => each * magnitude >= highest);
  return (step ?? 10) * magnitude;
}
