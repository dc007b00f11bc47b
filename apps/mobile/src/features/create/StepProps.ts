import type { CreateStep } from './createNavigation';

export interface StepProps {
  draftId: string;
  onShowStep: (step: CreateStep) => void;
}
