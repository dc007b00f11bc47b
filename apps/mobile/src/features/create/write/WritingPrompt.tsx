import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { useDraftValue } from '../../drafts/draftHooks';
import { useContentField } from '../useContentField';

const PROMPTS = [
  'What made today feel like today?',
  'What can you hear from where you’re sitting?',
  'What do you hope is still the same when this opens?',
  'Who made you laugh this week, and how?',
  'What are you worried about that might seem small later?',
  'What does an ordinary morning look like right now?',
  'What have you been meaning to say?',
  'Make one prediction. Be specific.',
  'What small thing would you hate to forget?',
  'What are you most looking forward to, and why?',
];

/** Suggests something to write about while the draft has no note and no attachment. */
export function WritingPrompt({ draftId }: { draftId: string }): ReactElement | null {
  const [color] = useContentField(draftId, 'color');
  const isNeeded = useDraftValue(
    draftId,
    ({ content, attachments }) => content.note === '' && attachments.length === 0,
  );
  const [promptIndex, setPromptIndex] = useState(() => Math.floor(Math.random() * PROMPTS.length));
  if (!isNeeded) return null;

  return (
    <Card capsuleColor={color} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="captionStrong" color="textMuted">
          Not sure where to start?
        </Text>
        <Text variant="note" aria-live="polite">
          {PROMPTS[promptIndex]}
        </Text>
      </View>
      <IconButton
        icon={Shuffle}
        accessibilityLabel="Show another prompt"
        onPress={() => setPromptIndex((promptIndex + 1) % PROMPTS.length)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, marginTop: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
