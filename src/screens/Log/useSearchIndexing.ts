import { useEffect } from 'react';
import type { LogEntry } from '../../domain/log/logEntry';
import { indexLogEntries } from '../../domain/log/logList';
import { useEnvironment } from '../../hooks/useEnvironment';

/** Few enough entries to index without delaying a frame. */
const CHUNK_ENTRY_COUNT = 100;

/** Indexes `entries` in the background, so that the first search is fast. */
export function useSearchIndexing(entries: LogEntry[]): void {
  const { clock } = useEnvironment().services;
  useEffect(() => {
    let cancelTimeout: () => void;
    function scheduleChunk(startIndex: number): void {
      cancelTimeout = clock.scheduleTimeout(() => {
        const endIndex = startIndex + CHUNK_ENTRY_COUNT;
        indexLogEntries(entries.slice(startIndex, endIndex));
        if (endIndex < entries.length) {
          scheduleChunk(endIndex);
        }
      }, 0);
    }
    scheduleChunk(0);
    return () => cancelTimeout();
  }, [entries, clock]);
}
