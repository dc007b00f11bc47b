import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/ApiContext';
import { Button } from '../../../components/Button';
import { SealAnimation } from '../../../components/envelope/SealAnimation';
import { useEnvelopeWidth } from '../../../components/envelope/useEnvelopeWidth';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getInitial } from '../../../formatting/names';
import { useFormatter } from '../../../formatting/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { replaceWithCapsule, navigateToLibrary } from '../../shell/navigation';
import { BackInterceptor } from '../BackInterceptor';
import type { StepProps } from '../steps';
import { describeSealFailure } from './describeSealFailure';
import { UploadStatus } from './UploadStatus';
import { useEnvelopeSnapshot } from './useEnvelopeSnapshot';
import type { SealState } from './useSealing';

const ENVELOPE_WIDTH = 280;

interface SealingViewProps extends StepProps {
  sealState: SealState;
  /** Also becomes true when a later sync confirms a seal whose response was lost. */
  isSealed: boolean;
  onRetry: () => void;
}

export function SealingView(props: SealingViewProps): ReactElement {
  const { draftId, sealState, isSealed, onRetry, onShowStep } = props;
  const formatter = useFormatter();
  const initial = getInitial(useCurrentUser().displayName);
  const { color, photos, unlockAt } = useEnvelopeSnapshot(draftId);
  const envelopeWidth = useEnvelopeWidth(ENVELOPE_WIDTH);
  const failure = isSealed ? null : describeSealFailure(sealState);
  const canLeave = !isSealed && sealState.status !== 'requesting';

  const title = isSealed ? 'Sealed' : (failure?.title ?? 'Sealing your capsule');
  const message =
    isSealed && unlockAt ? `Until ${formatter.formatDate(unlockAt)}` : failure?.message;
  useAnnouncement(message ? `${title}. ${message}` : title);

  // A notification tap may have pushed another screen, which `replaceWithCapsule` would replace.
  const isFocused = useIsFocused();
  const [isAnimationComplete, setIsAnimationComplete] = useState(false);
  useEffect(() => {
    if (isAnimationComplete && isFocused) replaceWithCapsule(draftId);
  }, [isAnimationComplete, isFocused, draftId]);

  const reviewStep = failure?.reviewStep;
  const footer = (
    <View style={styles.actions}>
      {failure && !reviewStep && <Button label="Try again" onPress={onRetry} />}
      {reviewStep && <Button label="Review draft" onPress={() => onShowStep(reviewStep)} />}
      {canLeave && (
        <Button
          label={failure ? 'Keep as draft' : 'Stop and keep as draft'}
          variant="plain"
          onPress={navigateToLibrary}
        />
      )}
    </View>
  );

  return (
    <Screen capsuleColor={color}>
      <ScreenBody contentStyle={styles.content} footer={footer}>
        <SealAnimation
          color={color}
          initial={initial}
          width={envelopeWidth}
          photos={photos}
          isSealed={isSealed}
          onComplete={() => setIsAnimationComplete(true)}
        />
        <View style={styles.texts}>
          <Text variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          ) : (
            <UploadStatus draftId={draftId} />
          )}
        </View>
      </ScreenBody>
      <BackInterceptor onBack={() => canLeave && onShowStep('date')} />
    </Screen>
  );
}

// The minimum heights keep the envelope still while the texts and buttons change.
const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 36 },
  texts: { width: '100%', maxWidth: 300, minHeight: 112, gap: SPACING.sm },
  actions: { minHeight: 106, justifyContent: 'flex-end', gap: SPACING.sm },
});
