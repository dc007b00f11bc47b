import type { ViewProps } from 'react-native';

/** Returns the accessibility props of an indicator whose `progress` ranges from 0 to 1. */
export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    accessibilityLabel: label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}
