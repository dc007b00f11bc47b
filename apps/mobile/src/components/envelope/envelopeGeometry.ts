// All lengths are in view box units: the envelope is 300 wide and 200 high.

export const ENVELOPE = { width: 300, height: 200, cornerRadius: 14 } as const;
export const ENVELOPE_VIEW_BOX = `0 0 ${ENVELOPE.width} ${ENVELOPE.height}`;

/** Height above the envelope that the open flap and the raised contents occupy. */
export const OPEN_HEADROOM = 135;

export const BODY_PATH =
  'M0 14 A14 14 0 0 1 14 0 H286 A14 14 0 0 1 300 14 V186 A14 14 0 0 1 286 200 H14 A14 14 0 0 1 0 186 Z';
export const POCKET_PATH =
  'M0 14 L150 114 L300 14 V186 A14 14 0 0 1 286 200 H14 A14 14 0 0 1 0 186 Z';
export const BOTTOM_FOLD_PATH =
  'M4.1 195.9 L139 101 Q150 93.5 161 101 L295.9 195.9 A14 14 0 0 1 286 200 H14 A14 14 0 0 1 4.1 195.9 Z';
export const BOTTOM_FOLD_EDGE_PATH = 'M4.6 195.2 L139 100.6 Q150 93.1 161 100.6 L295.4 195.2';
export const FLAP_EDGE_PATH = 'M0.8 14 L139 118.4 Q150 126.4 161 118.4 L299.2 14';
export const FLAP_PATH =
  'M0 14 A14 14 0 0 1 14 0 H286 A14 14 0 0 1 300 14 L161 119 Q150 127 139 119 Z';
/** The inner face of the open flap, with the hinge at the bottom of the view box. */
export const OPEN_FLAP_PATH =
  'M0 200 Q0 190 8 184 L139 84 Q150 76 161 84 L292 184 Q300 190 300 200 Z';

/** Returns the outline of the flap's shadow, extended `offset` below the flap's edge. */
export function getFlapShadowPath(offset: number): string {
  const sideY = 14 + offset * 0.6;
  const tipY = 119 + offset;
  return `M0 14 H300 V${sideY} L162 ${tipY} Q150 ${tipY + 9} 138 ${tipY} L0 ${sideY} Z`;
}

/** The seal's paths are centered on the origin, inside a square of side `boxSize`. */
export const SEAL = {
  centerY: 116,
  radius: 30,
  thumbnailRadius: 42,
  imprintRadius: 20.5,
  progressRadius: 41,
  boxSize: 90,
} as const;
export const SEAL_VIEW_BOX = '-45 -45 90 90';
export const SEAL_HIGHLIGHT_PATH = 'M-24.2 -7 A25.2 25.2 0 0 1 -8 -23.9';

const SEAL_CONTROL_RADII = [
  32.2, 28.8, 31.8, 30.6, 29, 32.4, 28.8, 31.8, 29, 32, 30.8, 28.8, 32, 29, 32.4, 28.8, 31.2, 31.2,
  28.8, 32.2, 29,
];

function getSealControlPoint(index: number): { x: number; y: number } {
  const radius = SEAL_CONTROL_RADII[index % SEAL_CONTROL_RADII.length] ?? SEAL.radius;
  const angle = (2 * Math.PI * index) / SEAL_CONTROL_RADII.length;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

function formatSealMidpoint(index: number): string {
  const start = getSealControlPoint(index);
  const end = getSealControlPoint(index + 1);
  return `${((start.x + end.x) / 2).toFixed(2)} ${((start.y + end.y) / 2).toFixed(2)}`;
}

/** A closed quadratic B-spline through irregular radii. */
export const SEAL_PATH = [
  `M${formatSealMidpoint(0)}`,
  ...SEAL_CONTROL_RADII.map((_, index) => {
    const { x, y } = getSealControlPoint(index + 1);
    return `Q${x.toFixed(2)} ${y.toFixed(2)} ${formatSealMidpoint(index + 1)}`;
  }),
  'Z',
].join(' ');
