import type { Capsule } from '@capsule/contract';
import { LinearGradient } from 'expo-linear-gradient';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatSpan } from '../../formatting/countdown';
import { formatSender } from '../../formatting/names';
import { CAPSULE_PALETTES, PAPER, THEME_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { CapsulePressable } from './CapsulePressable';
import { CoverImage } from './CoverImage';

// A tile has the same colors in both schemes.
const { onPhoto, scrim, star } = THEME_COLORS.dark;
const STAR_BADGE_SIZE = 30;
const LEADING_QUOTE_PATTERN = /^["“„«「]/;

interface CapsuleTileProps {
  capsule: Capsule;
  isWide: boolean;
}

function formatSubtitle({ capsule, isWide }: CapsuleTileProps, viewerId: string): string {
  const sender = formatSender(capsule, viewerId);
  if (capsule.sealedAt === null || capsule.unlockAt === null) return sender;
  const span = formatSpan(capsule.sealedAt, capsule.unlockAt);
  return isWide ? `${sender} · sealed for ${span}` : `${sender} · ${span}`;
}

function TileExcerpt({ capsule, isWide }: CapsuleTileProps): ReactElement {
  const excerpt = capsule.excerpt?.replace(/\s+/g, ' ').trim();
  return (
    <View style={[styles.excerpt, capsule.saved && styles.excerptBesideStar]}>
      {excerpt ? (
        <Text variant="quote" numberOfLines={4} style={[styles.quote, isWide && styles.wideQuote]}>
          {LEADING_QUOTE_PATTERN.test(excerpt) ? excerpt : `“${excerpt}”`}
        </Text>
      ) : (
        <Icon icon={MailOpen} size={28} tint={CAPSULE_PALETTES[capsule.color].seal} />
      )}
    </View>
  );
}

/** An opened capsule: its cover photo, or the start of its note on the capsule's color. */
export const CapsuleTile = memo(function CapsuleTile(props: CapsuleTileProps): ReactElement {
  const { capsule, isWide } = props;
  const { cover } = capsule;
  const viewerId = useCurrentUser().id;
  const palette = CAPSULE_PALETTES[capsule.color];
  const wideStyle = cover ? styles.widePhotoTile : styles.wideExcerptTile;
  return (
    <CapsulePressable
      capsule={capsule}
      style={[
        styles.tile,
        isWide ? wideStyle : styles.pairedTile,
        { backgroundColor: cover ? palette.seal : palette.flap },
      ]}
    >
      {cover ? <CoverImage capsuleId={capsule.id} cover={cover} /> : <TileExcerpt {...props} />}
      <View style={[styles.caption, cover && styles.photoCaption]}>
        {cover && (
          <LinearGradient
            colors={['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.54)', 'rgba(0, 0, 0, 0.74)']}
            locations={[0, 0.55, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Text
          variant={isWide ? 'heading' : 'subheading'}
          role="none"
          align="left"
          numberOfLines={isWide ? 2 : 3}
          style={{ color: cover ? onPhoto : PAPER.text }}
        >
          {capsule.title}
        </Text>
        <Text
          variant="caption"
          numberOfLines={2}
          style={{ color: cover ? onPhoto : PAPER.textMuted }}
        >
          {formatSubtitle(props, viewerId)}
        </Text>
      </View>
      {capsule.saved && (
        <View style={[styles.starBadge, { backgroundColor: cover ? scrim : palette.seal }]}>
          <Icon icon={Star} size={15} tint={star} isFilled />
        </View>
      )}
    </CapsulePressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  pairedTile: { flex: 1, minHeight: 200 },
  widePhotoTile: { minHeight: 238 },
  wideExcerptTile: { minHeight: 168 },
  excerpt: { flexGrow: 1, alignItems: 'flex-start', padding: SPACING.lg, paddingBottom: 0 },
  excerptBesideStar: { paddingEnd: STAR_BADGE_SIZE + SPACING.lg },
  quote: { color: PAPER.text, alignSelf: 'stretch' },
  wideQuote: { fontSize: 18, lineHeight: 26 },
  caption: { gap: 2, padding: SPACING.lg },
  photoCaption: { paddingTop: 64 },
  starBadge: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    width: STAR_BADGE_SIZE,
    height: STAR_BADGE_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
