import { createThemedStyles } from '../theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';

export const useScreenBodyStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  opaqueFooter: { backgroundColor: colors.background },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
}));
