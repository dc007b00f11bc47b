import { findUnlockTimeError, type User } from '@capsule/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServerClock } from '../../../api/ApiContext';
import { useIsOnline } from '../../../api/useIsOnline';
import { useServerTime } from '../../../api/useServerTime';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ScreenBody } from '../../../components/ScreenBody';
import { Text } from '../../../components/Text';
import { formatNameList, getFirstName } from '../../../formatting/names';
import { useFormatter } from '../../../formatting/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { useDraftValue } from '../../drafts/draftHooks';
import { navigateToLibrary } from '../../shell/navigation';
import { StepHeader } from '../StepHeader';
import type { StepProps } from '../steps';
import { findTextError } from '../textErrors';
import { useContentField } from '../useContentField';
import { DateTimeRows } from './DateTimeRows';
import { PresetGrid } from './PresetGrid';
import { UnlockDateCard } from './UnlockDateCard';
import { getDefaultUnlockDate } from './unlockPresets';

interface DateStepProps extends StepProps {
  /** The last seal was refused because the unlock time fell below the minimum during uploads. */
  hasTimeExpired: boolean;
  onSeal: () => void;
}

function describeAudience(recipients: User[]): string {
  if (recipients.length === 0) return 'Just for you.';
  return `For ${formatNameList(recipients.map(({ displayName }) => getFirstName(displayName)))}.`;
}

export function DateStep({
  draftId,
  hasTimeExpired,
  onShowStep,
  onSeal,
}: DateStepProps): ReactElement {
  const formatter = useFormatter();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const [color] = useContentField(draftId, 'color');
  const [recipients] = useContentField(draftId, 'recipients');
  const [unlockAt, setUnlockAt] = useContentField(draftId, 'unlockAt');
  const [defaultDate] = useState(() => getDefaultUnlockDate(clock.getTimeMs()));
  const textError = useDraftValue(draftId, ({ content }) => findTextError(content));

  const date = unlockAt === null ? defaultDate : new Date(unlockAt);
  const timeError = useServerTime((nowMs) => findUnlockTimeError(date.getTime(), nowMs));

  function setDate(newDate: Date): void {
    setUnlockAt(newDate.toISOString());
  }

  function sealWithDate(): void {
    setDate(date);
    onSeal();
  }

  return (
    <>
      <StepHeader step="date" onBack={() => onShowStep('recipients')} />
      <ScreenBody
        contentStyle={styles.content}
        footer={
          <>
            <Button
              icon={Stamp}
              label={timeError ? 'Seal' : `Seal until ${formatter.formatShortDate(date)}`}
              disabled={timeError !== null || Boolean(textError) || !isOnline}
              onPress={sealWithDate}
            />
            <Button label="Keep as draft" variant="plain" onPress={navigateToLibrary} />
          </>
        }
      >
        <Text variant="title">When should it open?</Text>
        {!isOnline && <OfflineBanner message="You’re offline. Connect to seal it." />}
        {textError ? (
          <Banner
            icon={CircleAlert}
            tone="danger"
            message={textError}
            action={{ label: 'Edit', onPress: () => onShowStep('write') }}
          />
        ) : null}
        {hasTimeExpired && timeError && (
          <Banner icon={Clock} message="Uploading took a while, so that time is now too soon." />
        )}
        <UnlockDateCard date={date} color={color} timeError={timeError} />
        <PresetGrid date={date} onChange={setDate} />
        <DateTimeRows date={date} onChange={setDate} />
        <Text variant="caption" color="textMuted" align="center" style={styles.summary}>
          {describeAudience(recipients)} Once it’s sealed, the date can’t be changed and you can’t
          look inside until then.
        </Text>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  summary: { marginTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
