import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIndicator } from './StepIndicator';
import type { CreateStep } from './steps';

interface StepHeaderProps {
  step: CreateStep;
  onBack?: () => void;
  onClose?: () => void;
  onNext?: () => void;
  isNextLoading?: boolean;
}

export function StepHeader({
  step,
  onNext,
  isNextLoading,
  ...headerProps
}: StepHeaderProps): ReactElement {
  return (
    <ScreenHeader
      {...headerProps}
      center={<StepIndicator step={step} />}
      trailing={
        onNext && (
          <Button
            label="Next"
            size="small"
            isLoading={isNextLoading}
            onPress={onNext}
            style={styles.next}
          />
        )
      }
    />
  );
}

// The header's padding suits round buttons, whose touch target is wider than their shape.
const styles = StyleSheet.create({ next: { marginEnd: 2 } });
