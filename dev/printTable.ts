/** Prints a Markdown table. */
export function printTable(headings: string[], rows: string[][]): void {
  for (const row of [headings, headings.map(() => '---'), ...rows]) {
    console.log(`| ${row.join(' | ')} |`);
  }
  console.log();
}
