import type { LocationMeta } from '@capsule/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { PressableScale } from '../../../../components/PressableScale';
import { SelectionMark } from '../../../../components/SelectionMark';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { CAPSULE_PALETTES } from '../../../../theme/colors';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/ThemeProvider';
import { NoticeBanner } from '../NoticeBanner';
import { EditorSheet } from './EditorSheet';
import { useLocationForm } from './useLocationForm';

const PALETTE = CAPSULE_PALETTES.sage;

interface LocationSheetProps {
  isVisible: boolean;
  location: LocationMeta | undefined;
  hasWeather: boolean;
  onSave: (location: LocationMeta) => void;
  onClose: () => void;
}

export function LocationSheet({
  isVisible,
  location,
  hasWeather,
  onSave,
  onClose,
}: LocationSheetProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const form = useLocationForm(location, onSave);
  const [saveLabel] = useState(location ? 'Save place' : 'Add place');
  const namingHint = form.usesPosition
    ? 'Call it what you like. Your position is kept.'
    : undefined;

  return (
    <EditorSheet
      isVisible={isVisible}
      title="Where was this?"
      discardQuestion={form.isEdited && !form.isSaving ? 'Discard this place?' : null}
      onDiscard={onClose}
      renderFooter={() => (
        <Button label={saveLabel} isLoading={form.isSaving} onPress={form.submitForm} />
      )}
    >
      <PressableScale
        role="checkbox"
        accessibilityLabel="Use my current position"
        aria-checked={form.usesPosition}
        aria-busy={form.isLocating}
        disabled={form.isLocating}
        pressedScale={0.99}
        onPress={form.togglePosition}
        style={styles.positionRow}
      >
        <View style={styles.iconFrame}>
          <Icon icon={LocateFixed} size={26} tint={PALETTE.seal} />
        </View>
        <Text variant="bodyStrong" style={styles.positionLabel}>
          {form.isLocating ? 'Finding you…' : 'Use my current position'}
        </Text>
        {form.isLocating ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <SelectionMark isSelected={form.usesPosition} />
        )}
      </PressableScale>
      {form.notice && <NoticeBanner notice={form.notice} />}
      <TextField
        label="Place name"
        placeholder="A town, park or address"
        icon={MapPin}
        value={form.label}
        error={form.labelError}
        hint={hasWeather ? 'Changing the place removes its weather.' : namingHint}
        autoCapitalize="words"
        textContentType="location"
        returnKeyType="done"
        onChangeText={form.changeLabel}
        onSubmitEditing={form.submitForm}
      />
    </EditorSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  positionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  iconFrame: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: PALETTE.flap,
  },
  positionLabel: { flex: 1 },
}));
