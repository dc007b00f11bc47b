import { VERIFICATION_CODE_LENGTH } from '@capsule/contract';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useBottomPadding } from '../../components/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useSessionStore } from '../session/SessionContext';
import { useRequestSignInCode } from '../session/sessionQueries';
import { EnvelopeCollage } from './EnvelopeCollage';
import { useEmailForm } from './useEmailForm';

/** Space kept between the caret and the keyboard, for the error message and the button. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen(): ReactElement {
  const bottomPadding = useBottomPadding();
  const wasRevoked = useStore(useSessionStore().state, (state) => state.wasRevoked);
  const { fieldProps, buttonProps } = useEmailForm({
    requestCode: useRequestSignInCode(),
    onCodeSent: (email) => router.push({ pathname: '/sign-in/code', params: { email } }),
  });

  return (
    <Screen capsuleColor="coral">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <View style={styles.introduction}>
          <EnvelopeCollage />
          <Text variant="display" align="center" style={styles.text}>
            {'Seal today.\nOpen it together.'}
          </Text>
          <Text color="textMuted" align="center" style={[styles.text, styles.tagline]}>
            Small moments, kept for the people you trust, until a day you choose.
          </Text>
        </View>
        <View style={styles.form}>
          {wasRevoked && (
            <Banner icon={LogOut} message="You’ve been signed out. Drafts are safe." />
          )}
          <TextField
            {...fieldProps}
            label="Email"
            isLabelHidden
            icon={Mail}
            placeholder="Your email"
          />
          <Button {...buttonProps} />
          <Text variant="caption" color="textMuted" align="center">
            No password. We email you a {VERIFICATION_CODE_LENGTH}-digit code.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  text: { paddingHorizontal: SCREEN_MARGIN },
  tagline: { alignSelf: 'center', maxWidth: 350 },
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
