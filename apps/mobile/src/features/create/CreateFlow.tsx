import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Screen } from '../../components/Screen';
import { useDraftsState } from '../drafts/draftHooks';
import { useDraftServices } from '../drafts/DraftServicesContext';
import { BackInterceptor } from './BackInterceptor';
import { ClosedDraftView } from './ClosedDraftView';
import { DateStep } from './date/DateStep';
import { RecipientsStep } from './recipients/RecipientsStep';
import { SealingView } from './sealing/SealingView';
import { useSealing } from './sealing/useSealing';
import type { CreateStep } from './steps';
import { WriteStep } from './write/WriteStep';

const STEP_TRANSITION = FadeIn.duration(200);

/** Holds the current step. It does not subscribe to the text, so typing never re-renders it. */
export function CreateFlow({ draftId }: { draftId: string }): ReactElement {
  const { editor, syncQueue } = useDraftServices();
  const outcome = useDraftsState(({ outcomes }) => outcomes[draftId]);
  const [step, setStep] = useState<CreateStep>('write');
  const { sealState, startSeal, stopSeal } = useSealing(draftId);

  useEffect(() => {
    void syncQueue.syncDraft(draftId);
    return () => void editor.closeDraft(draftId);
  }, [draftId, editor, syncQueue]);

  function showStep(nextStep: CreateStep): void {
    Keyboard.dismiss();
    stopSeal();
    setStep(nextStep);
  }

  const isSealing = sealState.status !== 'idle' && sealState.status !== 'time_expired';
  if (isSealing && (outcome === undefined || outcome.type === 'sealed')) {
    return (
      <SealingView
        draftId={draftId}
        sealState={sealState}
        isSealed={outcome !== undefined}
        onRetry={startSeal}
        onShowStep={showStep}
      />
    );
  }
  if (outcome) return <ClosedDraftView outcome={outcome} />;

  const stepProps = { draftId, onShowStep: showStep };
  return (
    <Screen>
      <Animated.View key={step} entering={STEP_TRANSITION} style={styles.step}>
        {step === 'write' && <WriteStep {...stepProps} />}
        {step === 'recipients' && <RecipientsStep {...stepProps} />}
        {step === 'date' && (
          <DateStep
            {...stepProps}
            hasTimeExpired={sealState.status === 'time_expired'}
            onSeal={startSeal}
          />
        )}
      </Animated.View>
      {step !== 'write' && (
        <BackInterceptor onBack={() => showStep(step === 'date' ? 'recipients' : 'write')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
