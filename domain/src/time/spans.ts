/** From one time up to another, in epoch milliseconds. */
export interface Span {
  from: number;
  to: number;
}

export const ALL_TIME: Span = { from: -Infinity, to: Infinity };

export const lengthOf = ({ from, to }: Span): number => Math.max(to - from, 0);

export const overlaps = (a: Span, b: Span): boolean => a.from <= b.to && b.from <= a.to;

export const clip = (span: Span, bounds: Span): Span => ({
  from: Math.max(span.from, bounds.from),
  to: Math.min(span.to, bounds.to),
});

export const widen = ({ from, to }: Span, margin: number): Span => ({
  from: from - margin,
  to: to + margin,
});

/** Joins the spans that touch, and gives them in order. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

export const splitSpan = (span: Span, longest: number): Span[] =>
  Array.from({ length: Math.ceil(lengthOf(span) / longest) }, (_, at) =>
    clip({ from: span.from + at * longest, to: span.from + (at + 1) * longest }, span),
  );
