import { createThemedStyles } from '../theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';

export const useScreenBodyStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },

  opaqueFooter: { backgroundColor: colors.background },
  footerBar: { backgroundColor: colors.surface, gap: 0, paddingHorizontal: 0, paddingTop: 0 },
}));
