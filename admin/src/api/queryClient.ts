import { QueryClient } from '@tanstack/react-query';

// With `networkMode: 'always'`, an offline request fails and offers a retry instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
