import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';

interface FooterProps extends ViewProps {
  /** Draws the edge behind which the content scrolls. */
  hasDivider: boolean;
}

/** The actions pinned below a scroll view. */
export function Footer({ hasDivider, style, ...viewProps }: FooterProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, hasDivider && styles.divider, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  divider: { borderTopColor: colors.border },
}));
