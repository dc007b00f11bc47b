import type { Capsule } from '@capsule/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/ApiContext';
import { Avatar } from '../../../components/Avatar';
import { AvatarStack } from '../../../components/AvatarStack';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { getDisplayName } from '../../../formatting/names';
import { formatCount } from '../../../formatting/units';
import { SPACING } from '../../../theme/metrics';
import { formatGroupSize, formatSubject } from '../members';
import { MembersSheet } from '../MembersSheet';

interface DetailRowProps {
  label: string;
  value: string;
  leading?: ReactNode;
}

function DetailRow({ label, value, leading }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <View style={styles.value}>
        {leading}
        <Text align="right" style={styles.valueText}>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function SealedDetails({ capsule }: { capsule: Capsule }): ReactElement {
  const { creator, recipients, attachmentCount } = capsule;
  const viewerId = useCurrentUser().id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const recipientNames = formatGroupSize(recipients) ?? formatSubject(recipients, viewerId);

  return (
    <View>
      <ListGroup>
        <DetailRow
          label="From"
          value={creator?.id === viewerId ? 'You' : getDisplayName(creator)}
          leading={<Avatar user={creator} size={26} />}
        />
        {recipients.length === 0 ? (
          <DetailRow label="To" value="Just you" />
        ) : (
          <PressableScale
            accessibilityLabel={`To ${recipientNames}`}
            accessibilityHint="Lists everyone in this capsule"
            pressedScale={0.99}
            onPress={() => setIsSheetVisible(true)}
          >
            <DetailRow
              label="To"
              value={recipientNames}
              leading={<AvatarStack users={recipients} maxCount={3} />}
            />
          </PressableScale>
        )}
        <DetailRow
          label="Inside"
          value={attachmentCount > 0 ? formatCount(attachmentCount, 'attachment') : 'Words only'}
          leading={<Icon icon={Lock} size={17} />}
        />
      </ListGroup>
      <MembersSheet
        capsule={capsule}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  valueText: { flexShrink: 1 },
});
