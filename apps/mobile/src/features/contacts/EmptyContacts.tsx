import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/ApiContext';
import { EmptyState } from '../../components/EmptyState';
import { Envelope } from '../../components/envelope/Envelope';
import { getInitial } from '../../formatting/names';
import { useShareHandle } from './useShareHandle';

export function EmptyContacts(): ReactElement {
  const { handle, displayName } = useCurrentUser();
  const shareHandle = useShareHandle();

  return (
    <EmptyState
      illustration={
        <View style={styles.envelopes}>
          <Envelope color="sky" status="draft" width={132} tiltDegrees={-10} />
          <View style={styles.frontEnvelope}>
            <Envelope
              color="rose"
              status="sealed"
              width={144}
              initial={getInitial(displayName)}
              tiltDegrees={7}
            />
          </View>
        </View>
      }
      title="No contacts yet"
      message={`Add someone by their handle, or tell them yours: @${handle}.`}
      action={{ label: 'Share my handle', icon: Share, onPress: shareHandle }}
    />
  );
}

const styles = StyleSheet.create({
  envelopes: { flexDirection: 'row', alignItems: 'flex-start' },
  frontEnvelope: { marginStart: -52, marginTop: 30 },
});
