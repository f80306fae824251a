export * from './FeedKeyRow';
export * from './MakeFeedKeyCard';
export * from './NewFeedKey';
