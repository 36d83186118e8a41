import type { BlogPost } from '@stillpond/contract/records/content';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePracticeTick } from '../../../hooks/usePracticeTick';
import { TickRow } from '../../common/rows/TickRow';

interface PracticeTickRowProps {
  postId: string;
  practiceIndex: number;
  label: string;
  trailing: ReactNode;
}

function PracticeTickRow({
  postId,
  practiceIndex,
  ...rowProps
}: PracticeTickRowProps): ReactElement {
  const [isTicked, setTicked] = usePracticeTick(postId, practiceIndex);
  return <TickRow checked={isTicked} onChange={setTicked} {...rowProps} />;
}

interface PracticeChecklistProps {
  post: BlogPost;
  renderTrailing?: (practiceIndex: number) => ReactNode;
}

/** A post's practices, as today's ticks. */
export function PracticeChecklist({ post, renderTrailing }: PracticeChecklistProps): ReactElement {
  return (
    <View>
      {post.practices.map((label, index) => (
        <PracticeTickRow
          key={index}
          postId={post.id}
          practiceIndex={index}
          label={label}
          trailing={renderTrailing?.(index)}
        />
      ))}
    </View>
  );
}
