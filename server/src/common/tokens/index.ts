export * from './accessTokens';
export * from './secrets';
