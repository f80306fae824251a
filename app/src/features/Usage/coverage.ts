/** A few dropped readings are not worth a warning. */
const nearlyWhole = 0.98;

export const isPartlyCovered = ({ coverage }: { coverage: number }) => coverage < nearlyWhole;
