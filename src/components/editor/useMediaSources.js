import { useRef } from 'react';
import { useDevice } from '../../hooks/useServices';
import { MAX_VIDEO_MS } from '../../services/model';
import { present } from '../../store/overlays';
import { attempt, showProblems } from '../../store/toast';
import { choose } from '../common/MenuSheet';
import { isPermitted } from './permission';
import RecorderSheet from './RecorderSheet';

/** The three ways to add media. */
export function useMediaSources(editor) {
  const device = useDevice();
  const isOpen = useRef(false);

  async function addFrom(aim, getAssets) {
    if (isOpen.current) return;
    isOpen.current = true;
    const assets = await attempt(aim, getAssets);
    isOpen.current = false;
    if (assets) showProblems(await editor.attach(assets));
  }

  const library = () => editor.whileAway(() => device.picker.fromLibrary(editor.room()));

  async function camera() {
    const kind = await choose({
      title: 'Use the camera',
      options: [
        { value: 'photo', icon: 'camera-outline', title: 'Take a photo' },
        { value: 'video', icon: 'videocam-outline', title: 'Record a video' },
      ],
    });
    if (!kind || !(await isPermitted(device, 'camera'))) return null;
    return editor.whileAway(() => device.picker.fromCamera(kind, MAX_VIDEO_MS));
  }

  async function microphone() {
    const recording = (await isPermitted(device, 'microphone')) && (await present(RecorderSheet));
    return recording ? [recording] : null;
  }

  return {
    pick: () => addFrom('open your photos', library),
    take: () => addFrom('open the camera', camera),
    record: () => addFrom('open the recorder', microphone),
  };
}
