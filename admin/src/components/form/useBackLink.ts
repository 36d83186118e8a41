import { useLocation } from 'react-router';

import type { BackLink } from '../Page';
import { useResourceName } from '../useResourceName';

/** The `state` of a link to a form that should return to the linking page. */
export interface ReturnState {
  backLink: BackLink;
}

/** Where a form returns to: the page that opened it, or else its resource's list. */
export function useBackLink(listLabel: string): BackLink {
  const resource = useResourceName();
  const state = useLocation().state as Partial<ReturnState> | null;
  return state?.backLink ?? { to: `/${resource}`, label: listLabel };
}
