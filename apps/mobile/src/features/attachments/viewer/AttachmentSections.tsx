import type { Attachment } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FileCard } from '../cards/FileCard';
import { LocationCard } from '../cards/LocationCard';
import { MusicCard } from '../cards/MusicCard';
import { WeatherCard } from '../cards/WeatherCard';
import { isVisualMedia, listMediaItems, type RenewAttachments } from '../media/mediaSource';
import { VoicePlayer } from '../playback/VoicePlayer';
import { MediaGrid } from './MediaGrid';

/** At the default text size. With larger text the two cards no longer fit a row, and stack. */
const MIN_PAPER_CARD_WIDTH = 130;
/** A longer location label gets a row of its own. */
const MAX_HALF_WIDTH_LABEL_LENGTH = 30;

interface AttachmentSectionsProps {
  attachments: Attachment[];
  renewAttachments: RenewAttachments;
}

/** Everything in an opened capsule but the cover, which `CoverGallery` shows. */
export function AttachmentSections({
  attachments,
  renewAttachments,
}: AttachmentSectionsProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const mediaItems = listMediaItems(attachments, renewAttachments);
  const visualItems = mediaItems.filter(isVisualMedia);
  const location = attachments.find((attachment) => attachment.kind === 'location');
  const weather = attachments.find((attachment) => attachment.kind === 'weather');
  const music = attachments.find((attachment) => attachment.kind === 'music');
  const paperCellStyle = { flexGrow: 1, flexBasis: MIN_PAPER_CARD_WIDTH * fontScale };

  if (attachments.length === Math.min(visualItems.length, 1)) return null;
  return (
    <View style={styles.sections}>
      {visualItems.length > 1 && <MediaGrid items={visualItems} />}
      {mediaItems.map((item) => item.kind === 'audio' && <VoicePlayer key={item.id} item={item} />)}
      {(location ?? weather) && (
        <View style={styles.paperRow}>
          {location && (
            <View
              style={
                location.meta.label.length > MAX_HALF_WIDTH_LABEL_LENGTH
                  ? styles.fullRow
                  : paperCellStyle
              }
            >
              <LocationCard location={location.meta} />
            </View>
          )}
          {weather && (
            <View style={paperCellStyle}>
              <WeatherCard weather={weather.meta} />
            </View>
          )}
        </View>
      )}
      {music && <MusicCard music={music.meta} />}
      {mediaItems.map((item) => item.kind === 'file' && <FileCard key={item.id} item={item} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 10 },
  fullRow: { width: '100%' },
  paperRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
