import { countCodePoints, MAX_REPLY_LENGTH } from '@capsule/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { BareTextInput } from '../../components/BareTextInput';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/units';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, SPACING } from '../../theme/metrics';
import { useReplyDraft } from './useReplyDraft';

/** The remaining length is shown from this many code points before the limit. */
const COUNTER_THRESHOLD = 50;

interface ReplyComposerProps {
  capsuleId: string;
  placeholder: string;
}

export function ReplyComposer({ capsuleId, placeholder }: ReplyComposerProps): ReactElement {
  const styles = useStyles();
  const { text, setText, sendReply, isSending, sendError } = useReplyDraft(capsuleId);
  // TextInput's maxLength is not used: it counts UTF-16 units and silently truncates pasted text.
  const length = countCodePoints(text.trim());
  const remainingLength = MAX_REPLY_LENGTH - length;
  const isTooLong = remainingLength < 0;

  return (
    <View style={styles.composer}>
      {/* Messages sit above the field, where the keyboard cannot cover them. */}
      <View style={styles.messages}>
        {sendError && <ErrorText message={describeError(sendError)} />}
        {isTooLong && <ErrorText message={`A reply holds up to ${MAX_REPLY_LENGTH} characters.`} />}
        {remainingLength <= COUNTER_THRESHOLD && (
          <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
            {formatCount(Math.abs(remainingLength), 'character')} {isTooLong ? 'too many' : 'left'}
          </Text>
        )}
      </View>
      <View style={[styles.field, isTooLong && styles.invalidField]}>
        <BareTextInput
          accessibilityLabel="Reply"
          placeholder={placeholder}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel="Send reply"
          disabled={length === 0 || isTooLong}
          isLoading={isSending}
          onPress={sendReply}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: SPACING.sm },
  messages: { paddingHorizontal: SPACING.lg },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingStart: SPACING.lg,
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, maxHeight: 160, paddingTop: 11, paddingBottom: 11 },
}));
