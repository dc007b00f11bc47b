import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { formatNameList, getFirstName } from '../../../formatting/names';
import { useContentField } from '../useContentField';

interface RecipientChipProps {
  draftId: string;
  onPress: () => void;
}

export function RecipientChip({ draftId, onPress }: RecipientChipProps): ReactElement {
  const [recipients] = useContentField(draftId, 'recipients');
  const [firstRecipient] = recipients;
  if (!firstRecipient) {
    return (
      <Chip
        icon={Lock}
        label="Just me"
        accessibilityLabel="Recipients: just me"
        onPress={onPress}
      />
    );
  }

  const names = formatNameList(recipients.map(({ displayName }) => getFirstName(displayName)));
  const chipProps = { accessibilityLabel: `Recipients: ${names}`, onPress };
  if (recipients.length > 1) {
    return <Chip {...chipProps} icon={UsersRound} label={`${recipients.length} people`} />;
  }
  return (
    <Chip
      {...chipProps}
      leading={<Avatar user={firstRecipient} size={24} />}
      label={`To ${names}`}
    />
  );
}
