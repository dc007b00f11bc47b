import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../../formatting/units';
import { SPACING } from '../../../theme/metrics';
import { PhotoBadge } from './PhotoBadge';

export function VideoBadge({ durationSec }: { durationSec: number | null }): ReactElement {
  const label = durationSec === null ? 'Video' : formatDuration(durationSec);
  return <PhotoBadge icon={Play} label={label} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { start: SPACING.sm, bottom: SPACING.sm } });
