import { runProduction } from './runProduction';

runProduction(Date);
