import { useRef, useState } from 'react';

/**
 * Work with progress that can be cancelled, one run at a time. `status` is 'idle', 'running',
 * 'cancelled', 'done' with a `result`, or 'failed' with an `error`.
 */
export function useLongTask() {
  const [state, setState] = useState({ status: 'idle' });
  const running = useRef(null);

  async function run(work) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (progress) => setState({ status: 'running', progress });
    onProgress(0);
    try {
      setState({ status: 'done', result: await work({ signal, onProgress }) });
    } catch (error) {
      setState(signal.aborted ? { status: 'cancelled' } : { status: 'failed', error });
    } finally {
      running.current = null;
    }
  }

  return { ...state, run, cancel: () => running.current?.abort() };
}
