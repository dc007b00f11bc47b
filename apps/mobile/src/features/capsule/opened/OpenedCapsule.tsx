import type { Capsule, User } from '@capsule/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Envelope } from '../../../components/envelope/Envelope';
import { useEnvelopeWidth } from '../../../components/envelope/useEnvelopeWidth';
import { KeyboardScreenBody } from '../../../components/KeyboardScreenBody';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { listVisualAttachments } from '../../attachments/media/mediaSource';
import { AttachmentSections } from '../../attachments/viewer/AttachmentSections';
import { CoverGallery } from '../../attachments/viewer/CoverGallery';
import { RepliesSection } from '../../together/RepliesSection';
import { BidirectionalText } from '../BidirectionalText';
import { useCapsuleContent, useRenewAttachments } from '../contentQueries';
import { Byline } from './Byline';
import { Cover } from './Cover';
import { NoteSkeleton } from './NoteSkeleton';
import { HEADER_HEIGHT, OpenedHeader } from './OpenedHeader';

/** Heights of the covers, as fractions of the window's height. */
const PHOTO_COVER_FRACTION = 0.48;
const ENVELOPE_COVER_FRACTION = 0.37;
const ENVELOPE_WIDTH = 200;
const PAGE_OVERLAP = RADIUS.sheet;

interface OpenedCapsuleProps {
  capsule: Capsule;
  sealedAt: string;
  onAuthorPress: (author: User) => void;
  onOptionsPress?: () => void;
}

export function OpenedCapsule({
  capsule,
  sealedAt,
  onAuthorPress,
  onOptionsPress,
}: OpenedCapsuleProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);
  const contentQuery = useCapsuleContent(capsule.id);
  const renewAttachments = useRenewAttachments(capsule.id);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);

  const content = contentQuery.data;
  const attachments = content?.attachments ?? [];
  const note = content?.note.trim();
  const hasGallery = listVisualAttachments(attachments).length > 0;
  // While the content loads, `capsule.cover` reserves the height, so the page does not jump.
  const isGalleryExpected = hasGallery || (contentQuery.isLoading && capsule.cover !== null);
  const coverHeight =
    windowHeight * (isGalleryExpected ? PHOTO_COVER_FRACTION : ENVELOPE_COVER_FRACTION);
  const collapseOffset = coverHeight - PAGE_OVERLAP - HEADER_HEIGHT - insets.top;

  /** A new reply pushes the composer down, which would move it behind the keyboard. */
  function keepComposerVisible(): void {
    if (KeyboardController.isVisible()) scrollViewRef.current?.assureFocusedInputVisible();
  }

  return (
    <View style={styles.screen}>
      <OpenedHeader
        capsule={capsule}
        hasGallery={hasGallery}
        isCollapsed={isHeaderCollapsed}
        onOptionsPress={onOptionsPress}
      />
      <KeyboardScreenBody
        ref={scrollViewRef}
        contentStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={(event) =>
          setIsHeaderCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)
        }
        onContentSizeChange={keepComposerVisible}
      >
        <Cover color={capsule.color} height={coverHeight}>
          {hasGallery && (
            <CoverGallery
              attachments={attachments}
              renewAttachments={renewAttachments}
              height={coverHeight}
            />
          )}
          {!isGalleryExpected && (
            <View style={styles.envelope}>
              <Envelope
                color={capsule.color}
                status="open"
                width={envelopeWidth}
                tiltDegrees={-4}
              />
            </View>
          )}
        </Cover>
        <View style={styles.page}>
          <View style={styles.heading}>
            <BidirectionalText text={capsule.title} variant="title" />
            <Byline capsule={capsule} sealedAt={sealedAt} />
          </View>
          {content ? (
            <>
              {note ? <BidirectionalText text={note} variant="note" /> : null}
              {!note && attachments.length === 0 && (
                <Text variant="quote" color="textMuted">
                  Only the title was sealed in this one.
                </Text>
              )}
              <AttachmentSections attachments={attachments} renewAttachments={renewAttachments} />
              <RepliesSection capsule={capsule} onAuthorPress={onAuthorPress} />
            </>
          ) : (
            <QueryPlaceholder
              query={contentQuery}
              subject="This capsule"
              skeleton={<NoteSkeleton />}
            />
          )}
        </View>
      </KeyboardScreenBody>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingTop: 0, paddingHorizontal: 0 },
  envelope: { alignItems: 'center' },
  page: {
    flexGrow: 1,
    gap: SPACING.lg,
    marginTop: -PAGE_OVERLAP,
    paddingTop: SPACING.xxl,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: SPACING.sm },
}));
