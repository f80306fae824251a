/** SQL for a time as epoch milliseconds, which JSON carries far faster than text. */
export const epochOf = (time: string) => `round(date_part('epoch', ${time}) * 1000)`;

/** The same for a time that may be -infinity, which JSON cannot carry. */
export const epochOrZero = (time: string) => epochOf(`greatest(${time}, 'epoch')`);

/** SQL for a time as the API writes it. */
export const isoOf = (time: string) =>
  `to_char(${time} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const timeOf = (epoch: string) => `(timestamptz 'epoch' + (${epoch}) * interval '1 ms')`;
