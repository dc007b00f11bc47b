import type { Capsule, User } from '@capsule/contract';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SPACING } from '../../theme/metrics';
import { listOtherMembers } from '../capsule/members';
import { useStartDraft } from '../drafts/useStartDraft';
import { OpenSummary } from './OpenSummary';
import { ReplyComposer } from './ReplyComposer';
import { ReplyList } from './ReplyList';

interface RepliesSectionProps {
  capsule: Capsule;
  onAuthorPress: (author: User) => void;
}

export function RepliesSection({ capsule, onAuthorPress }: RepliesSectionProps): ReactElement {
  const viewerId = useCurrentUser().id;
  const startDraft = useStartDraft();
  return (
    <View style={styles.section}>
      <Divider />
      <OpenSummary capsule={capsule} />
      <ReplyList capsuleId={capsule.id} onAuthorPress={onAuthorPress} />
      <View style={styles.actions}>
        <Button
          label="Answer with a new capsule"
          icon={Reply}
          variant="tinted"
          size="small"
          onPress={() => startDraft(listOtherMembers(capsule, viewerId))}
          style={styles.answerButton}
        />
        <ReplyComposer
          capsuleId={capsule.id}
          placeholder={capsule.isPrivate ? 'How does it feel now?' : 'Say something'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: SPACING.md, marginTop: SPACING.sm },
  actions: { gap: SPACING.xs, marginTop: 'auto' },
  answerButton: { alignSelf: 'center' },
});
