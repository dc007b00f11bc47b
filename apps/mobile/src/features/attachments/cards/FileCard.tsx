import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ErrorText } from '../../../components/ErrorText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { describeFile, getFileName } from '../media/fileNames';
import type { MediaItem } from '../media/mediaSource';
import { useShareMedia } from '../media/useShareMedia';

const ICON_BY_MIME_PATTERN: [RegExp, LucideIcon][] = [
  [/^image\//, FileImage],
  [/^audio\//, FileMusic],
  [/spreadsheet|excel|csv/, FileSpreadsheet],
  [/zip|compressed|x-tar/, FileArchive],
];

function getFileIcon(mimeType: string | null): LucideIcon {
  return ICON_BY_MIME_PATTERN.find(([pattern]) => pattern.test(mimeType ?? ''))?.[1] ?? FileText;
}

interface FileCardProps {
  item: MediaItem;
  /** Replaces the share icon. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

export function FileCard({ item, trailing, footer }: FileCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const share = useShareMedia();
  const fileName = getFileName(item);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PressableScale
          accessibilityLabel={`Open ${fileName}`}
          accessibilityHint={describeFile(item)}
          aria-busy={share.isPending}
          disabled={share.isPending || item.url === null}
          pressedScale={0.99}
          onPress={() => share.mutate(item)}
          style={[styles.row, styles.button]}
        >
          <View style={styles.iconFrame}>
            {share.isPending ? (
              <ActivityIndicator aria-hidden color={colors.textMuted} />
            ) : (
              <Icon icon={getFileIcon(item.mimeType)} size={22} />
            )}
          </View>
          <View style={styles.details}>
            <Text variant="bodyStrong" align="left" numberOfLines={2}>
              {fileName}
            </Text>
            <Text variant="caption" color="textMuted">
              {describeFile(item)}
            </Text>
          </View>
          {!trailing && <Icon icon={Share} color="textMuted" />}
        </PressableScale>
        {trailing}
      </View>
      {share.isError && <ErrorText message="Couldn’t open this file. Tap it to try again." />}
      {footer}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, gap: SPACING.md },
  iconFrame: {
    width: 54,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.md,
    backgroundColor: colors.control,
  },
  details: { flex: 1 },
}));
