import type { MetaAttachment } from '@capsule/contract';
import type { ReactElement } from 'react';

import { useToast } from '../../../../components/ToastProvider';
import { getCoordinates } from '../../cards/locationCoordinates';
import { useMetaAttachments, type MetaKind } from '../useMetaAttachments';
import type { SheetState } from '../useSheetState';
import { LocationSheet } from './LocationSheet';
import { MusicSheet } from './MusicSheet';
import { WeatherSheet } from './WeatherSheet';

interface MetaSheetProps {
  draftId: string;
  sheet: SheetState<MetaKind>;
}

/** Shows the sheet that adds or edits the draft's attachment of the kind in `sheet.content`. */
export function MetaSheet({ draftId, sheet }: MetaSheetProps): ReactElement | null {
  const { location, music, weather, saveAttachment } = useMetaAttachments(draftId);
  const { showToast } = useToast();
  const sheetProps = { isVisible: sheet.isVisible, onClose: sheet.closeSheet };

  function saveAndClose(attachment: MetaAttachment): void {
    if (attachment.kind === 'location' && !getCoordinates(attachment.meta)) {
      showToast('Added by name. We couldn’t find it on the map.');
    }
    saveAttachment(attachment);
    sheet.closeSheet();
  }

  switch (sheet.content) {
    case 'location':
      return (
        <LocationSheet
          key={sheet.key}
          {...sheetProps}
          location={location?.meta}
          hasWeather={weather !== undefined}
          onSave={(meta) => saveAndClose({ kind: 'location', meta })}
        />
      );
    case 'music':
      return (
        <MusicSheet
          key={sheet.key}
          {...sheetProps}
          music={music?.meta}
          onSave={(meta) => saveAndClose({ kind: 'music', meta })}
        />
      );
    case 'weather': {
      const coordinates = weather?.meta ?? (location && getCoordinates(location.meta));
      if (!coordinates) return null;
      return (
        <WeatherSheet
          key={sheet.key}
          {...sheetProps}
          coordinates={coordinates}
          savedWeather={weather?.meta}
          onSave={(meta) => saveAndClose({ kind: 'weather', meta })}
        />
      );
    }
    case null:
      return null;
  }
}
