import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../services/RuntimeContext';

const LOAD_TIMEOUT_MS = 20_000;
const RESTART_DELAY_MS = 300;
const MAX_RESTART_COUNT = 3;
const RESTART_WINDOW_MS = 60_000;

interface PageLifecycle {
  /** The `key` of the WebView. A new key mounts a new one. */
  mountKey: number;
  /** False between the termination of a renderer and the next mount. */
  isMounted: boolean;
  restartPage: () => void;
  handleTermination: () => void;
}

/** Tracks whether the page is loading or has failed, and restarts it when the system kills it. */
export function usePageLifecycle(): PageLifecycle {
  const { page } = useRuntime();
  const [mountKey, setMountKey] = useState(0);
  const [terminatedKey, setTerminatedKey] = useState(-1);
  const terminationTimesRef = useRef<number[]>([]);
  const isMounted = terminatedKey < mountKey;

  useEffect(() => () => page.setStatus('unmounted'), [page]);

  useEffect(() => {
    if (!isMounted) return;
    page.setStatus('loading');
    const timer = setTimeout(() => {
      if (page.store.getState().status === 'loading') page.setStatus('failed');
    }, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [page, isMounted, mountKey]);

  useEffect(() => {
    if (isMounted) return;
    const now = Date.now();
    const recentTimes = terminationTimesRef.current.filter(
      time => now - time < RESTART_WINDOW_MS,
    );
    terminationTimesRef.current = [...recentTimes, now];
    if (recentTimes.length >= MAX_RESTART_COUNT) {
      page.setStatus('failed');
      return;
    }
    page.setStatus('loading');
    const timer = setTimeout(
      () => setMountKey(key => key + 1),
      RESTART_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [page, isMounted]);

  return {
    mountKey,
    isMounted,
    restartPage: () => setMountKey(mountKey + 1),
    // iOS also reports a termination while it destroys the view of an earlier key.
    handleTermination: () => setTerminatedKey(key => Math.max(key, mountKey)),
  };
}
