import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { TextVariant } from '../../theme/typography';
import { splitByDirection } from './textDirection';

interface BidirectionalTextProps {
  text: string;
  variant: TextVariant;
}

/** Aligns each paragraph by its own script. iOS would align all by the language of the app. */
export function BidirectionalText({ text, variant }: BidirectionalTextProps): ReactElement {
  return (
    <View>
      {splitByDirection(text).map((block, index) => (
        <Text
          key={index}
          selectable
          variant={variant}
          align={block.direction === 'rtl' ? 'right' : 'left'}
          style={{ writingDirection: block.direction }}
        >
          {block.text}
        </Text>
      ))}
    </View>
  );
}
