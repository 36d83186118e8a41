import { getTickId } from '@stillpond/contract/rules/recordIds';

import { runWithFailureToast } from '../services/failureToast';
import { tickStore } from '../stores/recordStores';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

/** Whether one of a post's practices is ticked today. */
export function usePracticeTick(
  postId: string,
  practiceIndex: number,
): [isTicked: boolean, setTicked: (isTicked: boolean) => void] {
  const tick = { date: useToday(), postId, practiceIndex };
  const id = getTickId(tick);
  const { record } = useRecord(tickStore, id);

  function setTicked(isTicked: boolean): void {
    runWithFailureToast(
      isTicked ? tickStore.save({ ...tick, id }) : tickStore.remove(id),
      'setTicked',
    );
  }

  return [record !== undefined, setTicked];
}
