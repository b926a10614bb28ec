import { RecordingPresets, useAudioRecorder, useAudioRecorderState } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { withDeadline } from '../utils/waiting';
import { setAudioSession } from './audioSession';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const POLL_MS = 100;
const SILENCE_DB = -60;
const STOP_REPORT_MS = 500;

/** The microphone, for one recording. `ended` turns true if the system finishes it. */
export function useRecorder() {
  const [ended, setEnded] = useState(false);
  const onStopReport = useRef(null);
  const pausedByKeeper = useRef(false);
  const longestMs = useRef(0);

  const recorder = useAudioRecorder(OPTIONS, (report) => {
    if (onStopReport.current) onStopReport.current(report);
    else if (report.isFinished) setEnded(true);
  });
  const status = useAudioRecorderState(recorder, POLL_MS);

  useEffect(() => {
    // The duration reads zero once the recorder has stopped.
    longestMs.current = Math.max(longestMs.current, status.durationMillis);
    // After a call, the system resumes even a recording that the keeper had paused.
    if (pausedByKeeper.current && recorder.isRecording) recorder.pause();
  }, [recorder, status]);

  return {
    ended,
    isRecording: status.isRecording,
    durationMs: status.durationMillis,
    level: Math.min(1, Math.max(0, 1 - (status.metering ?? SILENCE_DB) / SILENCE_DB)),

    async start() {
      await setAudioSession({ allowsRecording: true });
      await recorder.prepareToRecordAsync(OPTIONS);
      recorder.record();
    },

    pause() {
      pausedByKeeper.current = true;
      if (recorder.isRecording) recorder.pause();
    },

    resume() {
      pausedByKeeper.current = false;
      if (!recorder.isRecording) recorder.record();
    },

    async stop() {
      const durationMs = Math.round(
        Math.max(longestMs.current, recorder.getStatus().durationMillis),
      );
      const reported = new Promise((resolve) => {
        onStopReport.current = resolve;
      });
      try {
        await recorder.stop();
        // On Android a failed stop resolves all the same, and only this report tells.
        const report = await withDeadline(reported, STOP_REPORT_MS);
        if (report?.hasError) throw new Error(report.error);
      } finally {
        await setAudioSession({ allowsRecording: false });
      }
      return {
        uri: recorder.uri,
        kind: 'audio',
        mimeType: 'audio/mp4',
        width: null,
        height: null,
        durationMs,
      };
    },
  };
}
