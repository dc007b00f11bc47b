import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** A `grid` wraps `cell` views. Each cell's padding forms the gaps around its `tile`. */
export const useTileStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Slightly under a third, so that pixel rounding cannot wrap the third column.
  cell: { width: '33.3%', aspectRatio: 1, padding: SPACING.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
