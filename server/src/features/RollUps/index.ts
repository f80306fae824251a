export { rollUpJobs, settleRollUps } from './jobs';
export { readWiring } from './readWiring';
export { rebuildRollUps } from './rebuildRollUps';
export { tallyPieces } from './tallyPieces';
