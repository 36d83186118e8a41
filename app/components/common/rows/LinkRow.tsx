import type { ReactElement } from 'react';

import { openLink } from '../../../services/linkService';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

/** A row that leaves the app, for a browser, a mail app or the dialler. */
export function LinkRow({ url, ...contentProps }: RowContentProps & { url: string }): ReactElement {
  return <ListRow trailingIcon="open-outline" onPress={() => openLink(url)} {...contentProps} />;
}
