import { noteDraftSchema } from '../../utils/journal/noteForm';
import { reviewDraftSchema } from '../../utils/journal/reviewForm';
import { createDraftStore } from './createDraftStore';

export const noteDraftStore = createDraftStore(noteDraftSchema);
export const reviewDraftStore = createDraftStore(reviewDraftSchema);
