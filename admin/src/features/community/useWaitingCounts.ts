import { useWaitingMessages, useWaitingReports } from './waitingSources';

export interface WaitingCounts {
  inbox: number;
  reports: number;
}

/** The numbers of open messages and unreviewed reports, for the sidebar's badges. */
export function useWaitingCounts(): WaitingCounts {
  return { inbox: useWaitingMessages().total, reports: useWaitingReports().total };
}
