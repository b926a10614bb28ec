import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAppState } from '../../hooks/useAppState';
import { useDevice } from '../../hooks/useServices';
import { MAX_RECORDING_MS } from '../../services/model';
import { attempt } from '../../store/toast';
import { formatDuration } from '../../utils/quantities';
import { MINUTE_MS } from '../../utils/time';
import Button from '../common/Button';
import ButtonPair from '../common/ButtonPair';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import LevelMeter from './LevelMeter';

/** Closes with the recording, however it ends. */
export default function RecorderSheet({ close }) {
  const { useKeepAwake, useRecorder } = useDevice();
  useKeepAwake();
  const recorder = useRecorder();
  const [started, setStarted] = useState(false);
  const starting = useRef(null);
  const stopping = useRef(null);

  async function start() {
    starting.current ??= attempt('start recording', () => recorder.start().then(() => true));
    if (await starting.current) setStarted(true);
    else close();
  }

  async function finish() {
    if (await starting.current) stopping.current ??= attempt('keep the recording', recorder.stop);
    close(await stopping.current);
  }

  // The system may kill a hidden app, and an unfinished file cannot be played.
  useAppState('background', () => started && finish());

  const isOver = recorder.ended || recorder.durationMs >= MAX_RECORDING_MS;
  const onOver = useEffectEvent(finish);
  useEffect(() => {
    if (isOver) onOver();
  }, [isOver]);

  const paused = started && !recorder.isRecording && recorder.durationMs > 0;
  const controls = (
    <ButtonPair>
      <Button
        kind="secondary"
        icon={paused ? 'mic' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={() =>
          attempt(paused ? 'resume' : 'pause', paused ? recorder.resume : recorder.pause)
        }
      />
      <Button icon="stop" label="Stop" onPress={finish} />
    </ButtonPair>
  );
  const status = paused ? 'Paused' : 'Recording';

  return (
    <Sheet
      title={started ? status : 'Record audio'}
      footer={started ? controls : <Button icon="mic" label="Record" onPress={start} />}
      onDismiss={finish}
    >
      <View>
        <Text variant="clock" role="timer" centered maxFontSizeMultiplier={1.3}>
          {formatDuration(recorder.durationMs)}
        </Text>
        <Text variant="meta" color="muted" centered>
          Up to {MAX_RECORDING_MS / MINUTE_MS} minutes
        </Text>
      </View>
      <LevelMeter level={recorder.level} atMs={recorder.durationMs} />
    </Sheet>
  );
}
