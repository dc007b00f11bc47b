import {
  countCodePoints,
  MAX_REPORT_DETAILS_LENGTH,
  type ReportReason,
  type User,
} from '@capsule/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { getFirstName } from '../../formatting/names';
import { formatCount } from '../../formatting/units';
import { useServices } from '../../services/ServicesContext';
import { RadioRow } from '../shell/RadioRow';
import { useSendReport } from './moderationQueries';

const REASON_OPTIONS: { value: ReportReason; label: string }[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'harassment', label: 'Harassment or bullying' },
  { value: 'inappropriate', label: 'Inappropriate content' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  user: User;
  capsuleId?: string;
}

/** Keeps its input when dismissed, until the report is sent. */
export function ReportSheet({
  isVisible,
  onClose,
  user,
  capsuleId,
}: ReportSheetProps): ReactElement {
  const { createId } = useServices();
  const { showToast } = useToast();
  const sendReport = useSendReport();
  // One id for all attempts, so that a retry after a lost response creates no duplicate.
  const [reportId, setReportId] = useState(createId);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const excessLength = countCodePoints(details) - MAX_REPORT_DETAILS_LENGTH;
  // The other reasons are hidden, or the keyboard would cover the details field.
  const isEditingDetails = useKeyboardState((state) => state.isVisible) && reason !== null;
  const visibleOptions = REASON_OPTIONS.filter(
    ({ value }) => !isEditingDetails || value === reason,
  );
  const firstName = getFirstName(user.displayName);

  function handleSuccess(): void {
    onClose();
    showToast('Report sent. Thank you.');
    setReportId(createId());
    setReason(null);
    setDetails('');
  }

  function submitReport(): void {
    if (reason === null) return;
    sendReport.mutate(
      { id: reportId, userId: user.id, capsuleId, reason, details },
      { onSuccess: handleSuccess },
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={sendReport.reset}
      isDismissible={!sendReport.isPending}
      title={`Report ${firstName}`}
      footer={
        <>
          {sendReport.error && (
            <ErrorText message={describeError(sendReport.error)} align="center" />
          )}
          <Button
            label="Send report"
            disabled={reason === null || excessLength > 0}
            isLoading={sendReport.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      {!isEditingDetails && (
        <Text color="textMuted" align="center">
          Tell us what’s wrong. {firstName} won’t know who sent the report.
        </Text>
      )}
      <View role="radiogroup" accessibilityLabel="Reason">
        <ListGroup>
          {visibleOptions.map(({ value, label }) => (
            <RadioRow
              key={value}
              label={label}
              isSelected={reason === value}
              onSelect={() => setReason(value)}
            />
          ))}
        </ListGroup>
      </View>
      {reason !== null && (
        <TextField
          label="Details (optional)"
          placeholder="What happened?"
          multiline
          value={details}
          onChangeText={setDetails}
          error={
            excessLength > 0 ? `That’s ${formatCount(excessLength, 'character')} too long.` : null
          }
        />
      )}
    </Sheet>
  );
}
