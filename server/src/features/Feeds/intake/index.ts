export { acceptMessages } from './acceptMessages';
export { dateFrames } from './dateFrames';
