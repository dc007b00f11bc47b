import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { describeError } from '../../api/errorMessages';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useToast } from '../../components/ToastProvider';

interface MutationConfirmationSheetProps<Variables> extends Omit<
  ComponentProps<typeof ConfirmationSheet>,
  'onConfirm' | 'onClosed' | 'isLoading' | 'error'
> {
  mutation: UseMutationResult<unknown, Error, Variables>;
  variables: Variables;
  successMessage: string;
  onSuccess?: () => void;
}

/** Runs `mutation` on confirmation. A failure stays in the sheet; success closes it with a toast. */
export function MutationConfirmationSheet<Variables>({
  mutation,
  variables,
  successMessage,
  onSuccess,
  ...sheetProps
}: MutationConfirmationSheetProps<Variables>): ReactElement {
  const { showToast } = useToast();

  function handleSuccess(): void {
    sheetProps.onClose();
    showToast(successMessage);
    onSuccess?.();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      error={mutation.error && describeError(mutation.error)}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      onClosed={mutation.reset}
    />
  );
}
