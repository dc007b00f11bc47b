import type { Capsule } from '@capsule/contract';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { CAPSULE_PALETTES } from '../../theme/colors';
import { CoverImage } from './CoverImage';
import { THUMBNAIL_WIDTH } from './EnvelopeRowContent';

/** The row thumbnail of an opened capsule: its cover, drawn over a fallback icon. */
export function CoverThumbnail({ capsule }: { capsule: Capsule }): ReactElement {
  const palette = CAPSULE_PALETTES[capsule.color];
  return (
    <View style={[styles.thumbnail, { backgroundColor: palette.flap }]}>
      <Icon icon={MailOpen} tint={palette.seal} />
      {capsule.cover && <CoverImage capsuleId={capsule.id} cover={capsule.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 44,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
