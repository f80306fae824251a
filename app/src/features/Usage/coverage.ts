import { WHOLE_COVERAGE } from '@pennyfrost/domain/energy';

export const isPartlyCovered = ({ coverage }: { coverage: number }) => coverage < WHOLE_COVERAGE;
