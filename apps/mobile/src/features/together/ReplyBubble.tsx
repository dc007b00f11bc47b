import type { Reply } from '@capsule/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { getFirstName } from '../../formatting/names';
import { useFormatter } from '../../formatting/useFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { BidirectionalText } from '../capsule/BidirectionalText';
import { useStartOfDay } from '../capsule/useStartOfDay';

interface ReplyBubbleProps {
  reply: Reply;
  onDelete: () => void;
  onAuthorPress: () => void;
}

export function ReplyBubble({ reply, onDelete, onAuthorPress }: ReplyBubbleProps): ReactElement {
  const styles = useStyles();
  const { formatTimestamp } = useFormatter();
  const isOwn = reply.author.id === useCurrentUser().id;
  const todayMs = useStartOfDay();

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {isOwn ? (
        <IconButton
          icon={Trash}
          variant="plain"
          size={30}
          accessibilityLabel="Delete reply"
          onPress={onDelete}
        />
      ) : (
        <PressableScale
          accessibilityLabel={`Block or report ${reply.author.displayName}`}
          onPress={onAuthorPress}
          style={styles.author}
        >
          <Avatar user={reply.author} size={32} />
        </PressableScale>
      )}
      <View accessible style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <View style={styles.byline}>
          <Text variant="captionStrong" color="textMuted" numberOfLines={1} style={styles.name}>
            {isOwn ? 'You' : getFirstName(reply.author.displayName)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTimestamp(reply.createdAt, todayMs)}
          </Text>
        </View>
        <BidirectionalText text={reply.text} variant="body" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  ownRow: { justifyContent: 'flex-end', alignItems: 'center' },
  author: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm + 2,
    borderRadius: 18,
  },
  otherBubble: {
    borderBottomStartRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderBottomEndRadius: 6, backgroundColor: colors.surfaceMuted },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
}));
