function arm(angle: number) {
  const point = (across: number, along: number) =>
    [
      across * Math.cos(angle) + along * Math.sin(angle),
      across * Math.sin(angle) - along * Math.cos(angle),
    ]
      .map((coordinate) => coordinate.toFixed(2))
      .join(' ');
  return `M0 0L${point(0, 31)}M${point(-8, 25)}L${point(0, 18)}L${point(8, 25)}`;
}

/** A snowflake struck on a penny. */
export const logo = {
  viewBox: '-50 -50 100 100',
  strokeWidth: 5.5,
  coinRadius: 45,
  snowflake: [0, 1, 2, 3, 4, 5].map((sixth) => arm((sixth * Math.PI) / 3)).join(''),
};
