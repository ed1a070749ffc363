import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

interface DevQuery<Data> {
  data: Data | null;
  hasFailed: boolean;
}

/** Polls `fetchData`, so that new mail and a restarted dev server appear without a reload. */
export function useDevQuery<Data>(fetchData: () => Promise<Data>): DevQuery<Data> {
  const [query, setQuery] = useState<DevQuery<Data>>({ data: null, hasFailed: false });

  useEffect(() => {
    function refreshData(): void {
      fetchData().then(
        (data) => setQuery({ data, hasFailed: false }),
        () => setQuery({ data: null, hasFailed: true }),
      );
    }
    refreshData();
    const intervalId = setInterval(refreshData, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [fetchData]);

  return query;
}
