import { useDevice } from '../../hooks/useServices';
import { MAX_VIDEO_MS } from '../../services/model';
import { present } from '../../store/overlays';
import { attempt, showProblems } from '../../store/toast';
import { choose } from '../common/MenuSheet';
import { isPermitted } from './permission';
import RecorderSheet from './RecorderSheet';

const addFrom = (aim, source) => attempt(aim, async () => showProblems(await source()));

/** The three ways to add media. */
export function useMediaSources(editor) {
  const device = useDevice();
  const library = () => editor.attachFrom(() => device.picker.fromLibrary(editor.room()));

  async function camera() {
    const kind = await choose({
      title: 'Use the camera',
      options: [
        { value: 'photo', icon: 'camera-outline', title: 'Take a photo' },
        { value: 'video', icon: 'videocam-outline', title: 'Record a video' },
      ],
    });
    if (!kind || !(await isPermitted(device, 'camera'))) return [];
    return editor.attachFrom(() => device.picker.fromCamera(kind, MAX_VIDEO_MS));
  }

  async function microphone() {
    const recording = (await isPermitted(device, 'microphone')) && (await present(RecorderSheet));
    return recording ? editor.attach([recording]) : [];
  }

  return {
    pick: () => addFrom('open your photos', library),
    take: () => addFrom('open the camera', camera),
    record: () => addFrom('open the recorder', microphone),
  };
}
