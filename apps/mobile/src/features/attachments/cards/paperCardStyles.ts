import { StyleSheet } from 'react-native';

import { PAPER } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';

/** Shared by the location and weather cards, which are pastel in both themes. */
export const paperCardStyles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'space-between',
    padding: 15,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  text: { color: PAPER.text },
});
