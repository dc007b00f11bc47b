import type { Capsule } from '@capsule/contract';
import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useCurrentUser } from '../../api/ApiContext';
import { useServerTime } from '../../api/useServerTime';
import { OpenAnimation } from '../../components/envelope/OpenAnimation';
import { useEnvelopeWidth } from '../../components/envelope/useEnvelopeWidth';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { Text } from '../../components/Text';
import { formatSpan } from '../../formatting/countdown';
import { getCreatorInitial } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { getThumbnailSource, listVisualAttachments } from '../attachments/media/mediaSource';
import { OpenControls } from '../together/OpenControls';
import { PresenceRow } from '../together/PresenceRow';
import type { LiveState } from '../together/useCapsuleEvents';
import { CapsuleHeader } from './CapsuleHeader';
import { useCapsuleContent } from './contentQueries';
import { formatCreatorSubject } from './members';

const ENVELOPE_WIDTH = 296;
const ENVELOPE_WIDTH_WITH_LONG_TITLE = 236;
/** A shorter window, larger text or a longer title gets the compact layout. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const MAX_REGULAR_TITLE_LENGTH = 40;
const FADE_TIMING = { duration: 250, reduceMotion: ReduceMotion.Never };

interface ReadyCapsuleProps {
  capsule: Capsule;
  sealedAt: string;
  liveState: LiveState;
  onAnimationComplete: () => void;
  onOptionsPress?: () => void;
}

/** Loads the content ahead of the animation, so the page that follows needs no request. */
function useThumbnails(capsuleId: string): ImageSource[] {
  const attachments = useCapsuleContent(capsuleId).data?.attachments ?? [];
  return listVisualAttachments(attachments).flatMap(({ id, thumbnailUrl }) =>
    thumbnailUrl ? [getThumbnailSource(id, thumbnailUrl)] : [],
  );
}

/** An unlocked capsule before this user opens it. The animation starts when `openedAt` is set. */
export function ReadyCapsule({
  capsule,
  sealedAt,
  liveState,
  onAnimationComplete,
  onOptionsPress,
}: ReadyCapsuleProps): ReactElement {
  const viewerId = useCurrentUser().id;
  const hasLongTitle = capsule.title.length > MAX_REGULAR_TITLE_LENGTH;
  const envelopeWidth = useEnvelopeWidth(
    hasLongTitle ? ENVELOPE_WIDTH_WITH_LONG_TITLE : ENVELOPE_WIDTH,
  );
  const thumbnails = useThumbnails(capsule.id);
  const sealedSpan = useServerTime((nowMs) => formatSpan(sealedAt, nowMs));
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT || hasLongTitle;
  const isOpen = capsule.openedAt !== null;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpen ? 0 : 1, FADE_TIMING) }));

  return (
    <Screen capsuleColor={capsule.color}>
      <CapsuleHeader onOptionsPress={isOpen ? undefined : onOptionsPress} />
      <ScreenBody
        contentStyle={[styles.content, { gap: isCompact ? SPACING.xl : SPACING.xxxl }]}
        footer={
          <Animated.View
            aria-hidden={isOpen}
            style={[styles.controls, { pointerEvents: isOpen ? 'none' : 'auto' }, fadeStyle]}
          >
            <OpenControls capsule={capsule} liveState={liveState} />
          </Animated.View>
        }
      >
        <Animated.View style={[styles.heading, fadeStyle]}>
          <Text variant="label" color="accent" align="center">
            {formatCreatorSubject(capsule, viewerId)} sealed this {sealedSpan} ago
          </Text>
          <Text variant={isCompact ? 'title' : 'display'} align="center">
            {capsule.title}
          </Text>
        </Animated.View>
        <View style={styles.envelope}>
          <OpenAnimation
            color={capsule.color}
            initial={getCreatorInitial(capsule)}
            width={envelopeWidth}
            photos={thumbnails}
            isOpen={isOpen}
            onComplete={onAnimationComplete}
          />
        </View>
        {!capsule.isPrivate && (
          <Animated.View style={fadeStyle}>
            <PresenceRow
              capsule={capsule}
              presentUserIds={liveState.presentUserIds}
              isCompact={isCompact}
            />
          </Animated.View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { gap: SPACING.sm, zIndex: 1 },
  envelope: { alignItems: 'center' },
  // The height of two buttons, so the envelope stays still when a member arrives.
  controls: { minHeight: 106, justifyContent: 'flex-end', gap: SPACING.sm },
});
