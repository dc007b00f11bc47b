import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { useIsOnline } from '../../api/useIsOnline';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { AppearancePreference } from '../../services/system';
import { SPACING } from '../../theme/metrics';
import { useAccount } from '../session/SessionContext';
import { useAppearance } from '../shell/AppearanceProvider';
import { MutationConfirmationSheet } from '../shell/MutationConfirmationSheet';
import { useSignOutOtherDevices } from './accountQueries';
import { ExportSheet } from './ExportSheet';
import { NotificationsRow } from './NotificationsRow';
import { ProfileHeader } from './ProfileHeader';
import { SignOutSheet } from './SignOutSheet';
import { useExport } from './useExport';

const APPEARANCE_OPTIONS: { value: AppearancePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

type ProfileSheet = 'export' | 'otherDevices' | 'signOut';

export function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const { preference, changePreference } = useAppearance();
  const { startExport, isExporting } = useExport();
  const signOutOtherDevices = useSignOutOtherDevices();
  const [sheet, setSheet] = useState<ProfileSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <ScreenBody isInsideTabs contentStyle={styles.content}>
        <ProfileHeader />
        {!isOnline && <OfflineBanner message="You’re offline. Connect to make changes." />}
        <View style={styles.appearance}>
          <SectionLabel label="Appearance" />
          <SegmentedControl
            accessibilityLabel="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preference}
            onChange={changePreference}
          />
        </View>
        <ListGroup>
          <NotificationsRow />
          <ListRow
            label="Name"
            icon={Pencil}
            value={user.displayName}
            onPress={() => router.push('/account/name')}
          />
          <ListRow
            label="Email"
            icon={Mail}
            value={email}
            onPress={() => router.push('/account/email')}
          />
          <ListRow
            label="Blocked people"
            icon={Ban}
            onPress={() => router.push('/account/blocked')}
          />
          <ListRow
            label="Export my capsules"
            icon={Download}
            isLoading={isExporting}
            onPress={() => setSheet('export')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow label="Sign out" icon={LogOut} onPress={() => setSheet('signOut')} />
          <ListRow
            label="Sign out other devices"
            icon={MonitorSmartphone}
            onPress={() => setSheet('otherDevices')}
          />
          <ListRow
            label="Delete account"
            icon={Trash2}
            isDestructive
            onPress={() => router.push('/account/delete')}
          />
        </ListGroup>
      </ScreenBody>
      <ExportSheet isVisible={sheet === 'export'} onClose={closeSheet} onConfirm={startExport} />
      <SignOutSheet isVisible={sheet === 'signOut'} onClose={closeSheet} />
      <MutationConfirmationSheet
        isVisible={sheet === 'otherDevices'}
        onClose={closeSheet}
        title="Sign out other devices?"
        message="Every other phone will need a new code to get back in. You’ll stay signed in here."
        confirmLabel="Sign them out"
        isDestructive={false}
        mutation={signOutOtherDevices}
        variables={undefined}
        successMessage="Other devices are signed out"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.lg },
  appearance: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
