import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../api/ApiContext';
import { describeError } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { KeyboardScreenBody } from '../../components/KeyboardScreenBody';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../components/ToastProvider';
import { isValidName, NameField } from '../auth/NameField';
import { useUpdateProfile } from '../session/sessionQueries';
import { FormHeading } from '../shell/FormHeading';

export function EditNameScreen(): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { showToast } = useToast();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSaved(): void {
    showToast('Name saved');
    router.back();
  }

  function saveName(): void {
    setIsSubmitted(true);
    if (!isValidName(displayName) || updateProfile.isPending) return;
    updateProfile.mutate({ displayName }, { onSuccess: handleSaved });
  }

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <KeyboardScreenBody
        footer={
          <>
            {updateProfile.error && (
              <ErrorText message={describeError(updateProfile.error)} align="center" />
            )}
            <Button label="Save" isLoading={updateProfile.isPending} onPress={saveName} />
          </>
        }
      >
        <FormHeading title="Your name">
          It appears on the capsules you send. Your handle stays @{user.handle}.
        </FormHeading>
        <NameField
          autoFocus
          value={displayName}
          onChangeText={setDisplayName}
          isSubmitted={isSubmitted}
          returnKeyType="done"
          onSubmitEditing={saveName}
        />
      </KeyboardScreenBody>
    </Screen>
  );
}
