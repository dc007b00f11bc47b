import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../theme/metrics';
import { CapsuleRow } from './CapsuleRow';
import { CapsuleTile } from './CapsuleTile';
import { DraftRow } from './DraftRow';
import { HeroCard } from './HeroCard';
import type { LibraryItem } from './libraryItems';
import { ReadyCard } from './ReadyCard';

interface LibraryItemViewProps {
  item: LibraryItem;
  isFirst: boolean;
}

export function LibraryItemView({ item, isFirst }: LibraryItemViewProps): ReactElement {
  switch (item.type) {
    case 'heading':
      return (
        <SectionLabel label={item.label} style={isFirst ? styles.firstHeading : styles.heading} />
      );
    case 'hero':
      return <HeroCard capsule={item.capsule} />;
    case 'ready':
      return <ReadyCard capsule={item.capsule} />;
    case 'draft':
      return (
        <>
          {item.hasDivider && <Divider />}
          <DraftRow draft={item.draft} />
        </>
      );
    case 'row':
      return (
        <>
          {item.hasDivider && <Divider />}
          <CapsuleRow capsule={item.capsule} />
        </>
      );
    case 'tiles':
      return (
        <View style={styles.tiles}>
          {/* Index keys let FlashList recycle the tiles instead of remounting them. */}
          {item.capsules.map((capsule, index) => (
            <CapsuleTile key={index} capsule={capsule} isWide={item.capsules.length === 1} />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  firstHeading: { paddingVertical: SPACING.xs },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  tiles: { flexDirection: 'row', gap: 10, paddingVertical: 5 },
});
