import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

interface ProgressArcProps {
  radius: number;
  strokeWidth: number;
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  color: string;
  trackColor: string;
}

/** SVG elements of a progress ring centered on the origin. */
export function ProgressArc({
  radius,
  strokeWidth,
  progress,
  color,
  trackColor,
}: ProgressArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  return (
    <G transform="rotate(-90)" fill="none" strokeWidth={strokeWidth}>
      <Circle r={radius} stroke={trackColor} />
      <Circle
        r={radius}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[circumference * Math.max(progress, 0.005), circumference]}
      />
    </G>
  );
}
