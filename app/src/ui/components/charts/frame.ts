export const chartHeight = 168;

/** The room around the plot, where the axes' labels go. */
export const chartPadding = { top: 8, right: 12, bottom: 24, left: 52 };
