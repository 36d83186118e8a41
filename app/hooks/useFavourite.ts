import { getServices } from '../services/appServices';
import { runWithFailureToast } from '../services/failureToast';
import { favouriteStore } from '../stores/recordStores';
import { useRecord } from './useRecords';

export function useFavourite(
  wisdomItemId: string,
): [isFavourite: boolean, setFavourite: (isFavourite: boolean) => void] {
  const { record } = useRecord(favouriteStore, wisdomItemId);

  function setFavourite(isFavourite: boolean): void {
    const savedAt = getServices().clock.now().toISOString();
    const write = isFavourite
      ? favouriteStore.save({ id: wisdomItemId, wisdomItemId, savedAt })
      : favouriteStore.remove(wisdomItemId);
    runWithFailureToast(write, 'setFavourite');
  }

  return [record !== undefined, setFavourite];
}
