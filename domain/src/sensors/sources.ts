export const FEED_SOURCES = ['readings', 'mqtt', 'things-stack', 'chirpstack', 'monnit'] as const;
export type FeedSource = (typeof FEED_SOURCES)[number];

export const feedPath = (source: FeedSource): string =>
  source === 'readings' ? '/readings' : `/feeds/${source}`;
