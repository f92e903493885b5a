// The logo is a drop of developer that is also a timer dial, on a strip
// of film. Coordinates are those of an Android adaptive icon: 108
// units square, of which a centred circle of 66 units is always visible.

export const CANVAS_SIZE = 108;

const DIAL_CENTER = { x: 54, y: 60.5 };
const DIAL_MARK_COUNT = 12;

const DROP_OUTLINE =
  'M52.5,25.2 Q54,23.3 55.5,25.2 C62,33.6 75.5,46 75.5,60.5 ' +
  'A21.5,21.5 0 0 1 32.5,60.5 C32.5,46 46,33.6 52.5,25.2 Z';

/** Formats a dial-relative point, rotated clockwise by `angleDegrees`. */
function formatDialPoint(x: number, y: number, angleDegrees: number): string {
  const angle = (angleDegrees * Math.PI) / 180;
  return [
    DIAL_CENTER.x + x * Math.cos(angle) - y * Math.sin(angle),
    DIAL_CENTER.y + x * Math.sin(angle) + y * Math.cos(angle),
  ]
    .map(coordinate => coordinate.toFixed(2))
    .join(',');
}

function buildDialMark(angleDegrees: number): string {
  const [halfWidth, outerY, innerY, radius] = [1.15, -18, -14, 0.9];
  const formatPoint = (x: number, y: number) =>
    formatDialPoint(x, y, angleDegrees);
  const corner = `A${radius},${radius} 0 0 1`;
  return [
    `M${formatPoint(halfWidth - radius, outerY)}`,
    `${corner} ${formatPoint(halfWidth, outerY + radius)}`,
    `L${formatPoint(halfWidth, innerY - radius)}`,
    `${corner} ${formatPoint(halfWidth - radius, innerY)}`,
    `L${formatPoint(radius - halfWidth, innerY)}`,
    `${corner} ${formatPoint(-halfWidth, innerY - radius)}`,
    `L${formatPoint(-halfWidth, outerY + radius)}`,
    `${corner} ${formatPoint(radius - halfWidth, outerY)} Z`,
  ].join(' ');
}

/** Both hands as one outline, because overlapping shapes cancel under even-odd. */
function buildHands(
  halfWidth: number,
  longLength: number,
  shortLength: number,
): string {
  const openingDegrees = 120;
  const innerCornerDistance =
    halfWidth / Math.sin((openingDegrees * Math.PI) / 360);
  const arc = `A${halfWidth},${halfWidth} 0 0 1`;
  return [
    `M${formatDialPoint(-halfWidth, -longLength, 0)}`,
    `${arc} ${formatDialPoint(halfWidth, -longLength, 0)}`,
    `L${formatDialPoint(0, -innerCornerDistance, openingDegrees / 2)}`,
    `L${formatDialPoint(-halfWidth, -shortLength, openingDegrees)}`,
    `${arc} ${formatDialPoint(halfWidth, -shortLength, openingDegrees)}`,
    `L${formatDialPoint(halfWidth, 0, openingDegrees)}`,
    `${arc} ${formatDialPoint(-halfWidth, 0, 0)} Z`,
  ].join(' ');
}

function buildEdgePerforation(x: number, y: number): string {
  const corner = 'a1.2,1.2 0 0 1';
  return `M${x - 1.6},${y - 2.2} h3.2 ${corner} 1.2,1.2 v2 ${corner} -1.2,1.2 h-3.2 ${corner} -1.2,-1.2 v-2 ${corner} 1.2,-1.2 Z`;
}

/** The two rows of perforations that make the icon's background a film strip. */
export const FILM_EDGE_PATH = [23, 85]
  .flatMap(x =>
    Array.from({ length: 11 }, (_, index) =>
      buildEdgePerforation(x, 9 + index * 9),
    ),
  )
  .join(' ');

/** Path data for the even-odd fill rule. */
export const LOGO_PATH = [
  DROP_OUTLINE,
  buildHands(1.7, 9, 7),
  ...Array.from({ length: DIAL_MARK_COUNT }, (_, index) =>
    buildDialMark((index * 360) / DIAL_MARK_COUNT),
  ),
].join(' ');

/** Without the dial marks, which blur at status-bar size. */
export const SMALL_LOGO_PATH = `${DROP_OUTLINE} ${buildHands(2.8, 13, 11)}`;
