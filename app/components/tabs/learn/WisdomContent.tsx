import type { WisdomItem } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';

import { Text } from '../../common/text/Text';
import { WisdomPhoto } from './WisdomPhoto';

const TEXT_VARIANTS = { quote: 'heading', poem: 'reader', photo: 'body' } as const;
const COMPACT_LINE_COUNT = 6;

interface WisdomContentProps {
  item: WisdomItem;
  /** Shortens long text and crops a photo wider. */
  compact?: boolean;
}

export function WisdomContent({ item, compact = false }: WisdomContentProps): ReactElement {
  return (
    <>
      {item.imageKey ? (
        <WisdomPhoto imageKey={item.imageKey} aspectRatio={compact ? 16 / 9 : 4 / 3} />
      ) : null}
      {item.text ? (
        <Text
          variant={TEXT_VARIANTS[item.type]}
          numberOfLines={compact ? COMPACT_LINE_COUNT : undefined}
        >
          {item.text}
        </Text>
      ) : null}
    </>
  );
}
