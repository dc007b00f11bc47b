import { normalizeLine, ProfileUpdate } from '@capsule/contract';
import { type } from 'arktype';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { describeError } from '../../api/errorMessages';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { KeyboardScreenBody } from '../../components/KeyboardScreenBody';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { useAccount, useSessionStore } from '../session/SessionContext';
import { useAccountRefresh, useUpdateProfile } from '../session/sessionQueries';
import { HandleField } from './HandleField';
import { NameField } from './NameField';

export function SignUpScreen(): ReactElement {
  const account = useAccount();
  const sessionStore = useSessionStore();
  const updateProfile = useUpdateProfile();
  const handleInput = useRef<TextInput>(null);
  const [displayName, setDisplayName] = useState('');
  const [handle, setHandle] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isHandleTaken = hasErrorCode(updateProfile.error, 'handle_taken');
  useAccountRefresh();

  function changeHandle(text: string): void {
    setHandle(text);
    if (updateProfile.isError) updateProfile.reset();
  }

  function submitProfile(): void {
    setIsSubmitted(true);
    const profile = ProfileUpdate({ displayName, handle });
    if (profile instanceof type.errors || updateProfile.isPending) return;
    updateProfile.mutate(profile);
  }

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <Button
            label="Sign out"
            variant="plain"
            size="small"
            onPress={() => sessionStore.signOut()}
          />
        }
      />
      <KeyboardScreenBody
        contentStyle={styles.content}
        footer={
          <>
            {updateProfile.error && !isHandleTaken && (
              <ErrorText message={describeError(updateProfile.error)} align="center" />
            )}
            <Button label="Continue" isLoading={updateProfile.isPending} onPress={submitProfile} />
          </>
        }
      >
        <View style={styles.heading}>
          <Avatar
            user={{ id: account.id, displayName: normalizeLine(displayName) || account.email }}
            size={76}
          />
          <Text variant="title" align="center">
            What should we call you?
          </Text>
        </View>
        <NameField
          autoFocus
          placeholder="The name your people know"
          value={displayName}
          onChangeText={setDisplayName}
          isSubmitted={isSubmitted}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => handleInput.current?.focus()}
        />
        <HandleField
          ref={handleInput}
          value={handle}
          onChangeText={changeHandle}
          isSubmitted={isSubmitted}
          isTaken={isHandleTaken}
          returnKeyType="done"
          onSubmitEditing={submitProfile}
        />
      </KeyboardScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: 0 },
  heading: { alignItems: 'center', gap: SPACING.md },
});
