import type { ReactElement } from 'react';

import companionUrl from '../assets/companion.svg';

/** The mascot. It is decorative, so screen readers skip it. */
export function Companion({ size }: { size: number }): ReactElement {
  return <img src={companionUrl} alt="" width={size} height={size} />;
}
