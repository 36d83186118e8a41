import type { Unsubscribe } from '../types/subscription';

export function combineSubscriptions(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
