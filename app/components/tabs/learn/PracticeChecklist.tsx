import type { BlogPost } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePracticeTick } from '../../../hooks/usePracticeTick';
import { TickRow } from '../../common/rows/TickRow';

interface PracticeTickRowProps {
  postId: string;
  practiceIndex: number;
  label: string;
}

function PracticeTickRow({ postId, practiceIndex, label }: PracticeTickRowProps): ReactElement {
  const [isTicked, setTicked] = usePracticeTick(postId, practiceIndex);
  return <TickRow label={label} checked={isTicked} onChange={setTicked} />;
}

/** A post's practices, as today's ticks. */
export function PracticeChecklist({ post }: { post: BlogPost }): ReactElement {
  return (
    <View>
      {post.practices.map((label, index) => (
        <PracticeTickRow key={index} postId={post.id} practiceIndex={index} label={label} />
      ))}
    </View>
  );
}
