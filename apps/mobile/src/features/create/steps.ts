export const CREATE_STEPS = ['write', 'recipients', 'date'] as const;
export type CreateStep = (typeof CREATE_STEPS)[number];

export interface StepProps {
  draftId: string;
  onShowStep: (step: CreateStep) => void;
}
