import type { User } from '@capsule/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { UserRow } from '../../components/UserRow';
import { useStartDraft } from '../drafts/useStartDraft';

/** Below this layout width, the button's label would crowd the name. */
const MIN_LABELLED_WIDTH = 356;

function SendCapsuleButton({ contact }: { contact: User }): ReactElement {
  const startDraft = useStartDraft();
  const layoutWidth = useLayoutWidth();
  const buttonProps = {
    accessibilityLabel: `Send capsule to ${contact.displayName}`,
    onPress: () => startDraft([contact]),
  };

  return layoutWidth >= MIN_LABELLED_WIDTH ? (
    <Button {...buttonProps} label="Send capsule" variant="tinted" size="small" />
  ) : (
    <IconButton {...buttonProps} icon={Send} iconColor="accent" />
  );
}

interface ContactRowProps {
  contact: User;
  isBlocked: boolean;
  onOpenMenu: (contact: User) => void;
}

export function ContactRow({ contact, isBlocked, onOpenMenu }: ContactRowProps): ReactElement {
  return (
    <UserRow
      user={contact}
      subtitle={isBlocked ? `@${contact.handle} · Blocked` : undefined}
      trailing={
        <View style={styles.actions}>
          {!isBlocked && <SendCapsuleButton contact={contact} />}
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={`More options for ${contact.displayName}`}
            variant="plain"
            iconColor="textMuted"
            onPress={() => onOpenMenu(contact)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the screen margin.
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
});
