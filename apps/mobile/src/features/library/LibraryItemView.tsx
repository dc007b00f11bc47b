import type { Capsule } from '@capsule/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { SectionLabel } from '../../components/SectionLabel';
import { MIN_ROW_LAYOUT_WIDTH, useLayoutWidth } from '../../components/useLayoutWidth';
import { SPACING } from '../../theme/metrics';
import { CapsuleRow } from './CapsuleRow';
import { CapsuleTile } from './CapsuleTile';
import { DraftRow } from './DraftRow';
import { HeroCard } from './HeroCard';
import type { LibraryItem } from './libraryItems';
import { ReadyCard } from './ReadyCard';

function TileRow({ capsules }: { capsules: Capsule[] }): ReactElement {
  const isPaired = useLayoutWidth() >= MIN_ROW_LAYOUT_WIDTH && capsules.length > 1;
  return (
    <View style={[styles.tiles, isPaired && styles.pairedTiles]}>
      {/* Index keys let FlashList recycle the tiles instead of remounting them. */}
      {capsules.map((capsule, index) => (
        <CapsuleTile key={index} capsule={capsule} isWide={!isPaired} />
      ))}
    </View>
  );
}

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
      return <TileRow capsules={item.capsules} />;
  }
}

const styles = StyleSheet.create({
  firstHeading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  tiles: { gap: 10, paddingVertical: 5 },
  pairedTiles: { flexDirection: 'row' },
});
