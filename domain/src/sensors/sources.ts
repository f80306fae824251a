export const FEED_SOURCES = ['mqtt', 'things-stack', 'chirpstack', 'monnit', 'readings'] as const;
export type FeedSource = (typeof FEED_SOURCES)[number];

export const feedPath = (source: FeedSource): string =>
  source === 'readings' ? '/readings' : `/feeds/${source}`;
