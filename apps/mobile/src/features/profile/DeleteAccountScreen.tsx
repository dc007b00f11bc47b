import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { DELETED_ACCOUNT_NAME } from '../../formatting/names';
import { SPACING } from '../../theme/metrics';
import { useAccount } from '../session/SessionContext';
import { FormHeading } from '../shell/FormHeading';
import { RadioRow } from '../shell/RadioRow';
import { useRequestDeletionCode, type SharedCapsulesChoice } from './accountQueries';
import { useExport } from './useExport';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useAccount();
  const { startExport, isExporting } = useExport();
  const requestCode = useRequestDeletionCode();
  // No default: either outcome is permanent and affects other users.
  const [sharedCapsules, setSharedCapsules] = useState<SharedCapsulesChoice | null>(null);

  function requestDeletionCode(): void {
    requestCode.mutate(email, {
      onSuccess: () =>
        router.push({ pathname: '/account/delete-code', params: { sharedCapsules } }),
    });
  }

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <ScreenBody
        footer={
          <>
            {requestCode.error && (
              <ErrorText message={describeError(requestCode.error)} align="center" />
            )}
            <Button
              label="Email me a code"
              disabled={sharedCapsules === null}
              isLoading={requestCode.isPending}
              onPress={requestDeletionCode}
            />
          </>
        }
      >
        <FormHeading title="Delete your account">
          Your drafts, private capsules and replies will be erased, and you’ll leave every capsule
          you’re in. This can’t be undone.
        </FormHeading>
        <ListGroup>
          <ListRow
            label="Export my capsules first"
            description="Let the download finish before you go on."
            icon={Download}
            isLoading={isExporting}
            onPress={() => startExport()}
          />
        </ListGroup>
        <SectionLabel label="What about the capsules you sent?" style={styles.question} />
        <View role="radiogroup" accessibilityLabel="Capsules you sent">
          <ListGroup>
            <RadioRow
              label="Let people keep them"
              description={`They stay with their recipients and open on their dates, from “${DELETED_ACCOUNT_NAME}”.`}
              isSelected={sharedCapsules === 'keep'}
              onSelect={() => setSharedCapsules('keep')}
            />
            <RadioRow
              label="Erase them for everyone"
              description="Sealed or opened, they disappear from everyone’s Library."
              isSelected={sharedCapsules === 'erase'}
              onSelect={() => setSharedCapsules('erase')}
            />
          </ListGroup>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: SPACING.xxl, marginBottom: SPACING.sm },
});
