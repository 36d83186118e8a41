import type { ReactElement } from 'react';

import type { Playable } from '../../../types/playback';
import { formatDuration } from '../../../utils/durationFormat';
import { getPlayableDurationSec, getPlayableTitle } from '../../../utils/practice/playable';
import { Cover } from '../../art/Cover';
import { ListRow } from '../../common/rows/ListRow';

interface PlayableRowProps {
  playable: Playable;
  onPress: (playable: Playable) => void;
}

/** A compact row for a practice that is offered in place of another. */
export function PlayableRow({ playable, onPress }: PlayableRowProps): ReactElement {
  return (
    <ListRow
      leading={
        <Cover cover={playable.kind === 'track' ? playable.track.cover : 'awareness'} size={44} />
      }
      label={getPlayableTitle(playable)}
      description={formatDuration(getPlayableDurationSec(playable))}
      trailingIcon="play"
      onPress={() => onPress(playable)}
    />
  );
}
