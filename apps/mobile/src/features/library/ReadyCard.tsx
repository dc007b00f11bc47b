import type { Capsule } from '@capsule/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatSender, formatUserNames, getCreatorInitial } from '../../formatting/names';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CapsulePressable } from './CapsulePressable';
import { EnvelopeRowContent } from './EnvelopeRowContent';

const MAX_NAMED_OPENER_COUNT = 2;
/** In a narrower window the pill would leave too little room for the title. */
const MIN_PILL_WINDOW_WIDTH = 350;

function formatSubtitle(capsule: Capsule, viewerId: string): string {
  const sender = formatSender(capsule, viewerId);
  const members = capsule.creator ? [capsule.creator, ...capsule.recipients] : capsule.recipients;
  const openers = members.filter(({ id }) => capsule.opens.some(({ userId }) => userId === id));
  if (openers.length === 0) return sender;

  const openerNames =
    openers.length > MAX_NAMED_OPENER_COUNT
      ? `${openers.length} people`
      : formatUserNames(openers, viewerId);
  return `${sender} · ${openerNames} opened\u00A0it`;
}

/** An unlocked capsule that this user has not opened. It shows nothing of the content. */
export const ReadyCard = memo(function ReadyCard({ capsule }: { capsule: Capsule }): ReactElement {
  const styles = useStyles();
  const viewerId = useCurrentUser().id;
  const hasPill = useWindowDimensions().width >= MIN_PILL_WINDOW_WIDTH;
  return (
    <CapsulePressable capsule={capsule} style={styles.pressable}>
      <Card style={styles.card}>
        <EnvelopeRowContent
          color={capsule.color}
          status="ready"
          initial={getCreatorInitial(capsule)}
          title={capsule.title}
          subtitle={formatSubtitle(capsule, viewerId)}
          trailing={
            hasPill ? (
              <View style={styles.pill}>
                <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
                  Open
                </Text>
              </View>
            ) : (
              <Icon icon={ChevronRight} size={18} color="accent" />
            )
          }
        />
      </Card>
    </CapsulePressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pressable: { marginVertical: 5 },
  card: { paddingVertical: 0, paddingHorizontal: 14, borderColor: colors.accent },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
