import { StyleSheet } from 'react-native';

import { PAPER } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';

export const PAPER_CARD_MIN_HEIGHT = 150;

/** Shared by the location and weather cards, which are pastel in both themes. */
export const paperCardStyles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: PAPER_CARD_MIN_HEIGHT,
    justifyContent: 'space-between',
    padding: 15,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  text: { color: PAPER.text },
});
