import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useGoBack } from '../../hooks/useGoBack';
import { useDevice } from '../../hooks/useServices';
import { revealMoment } from '../../store/browsing';
import { attempt, showToast } from '../../store/toast';
import { confirm } from '../common/Dialog';

/** The ways out of the editor. Cancel, a back gesture and the back button all ask the same. */
export function useEditorExit(editor) {
  const { haptics } = useDevice();
  const goBack = useGoBack();
  const hasChanges = useStore(editor.store, editor.hasChanges);
  const [phase, setPhase] = useState('editing');

  usePreventRemove(hasChanges && phase !== 'closed', async () => {
    if (phase !== 'editing') return;
    const sure = await confirm({
      title: 'Discard your changes?',
      body: 'What you added or changed here will not be kept.',
      action: 'Discard',
      dismissLabel: 'Keep editing',
    });
    if (!sure) return;
    setPhase('discarding');
    await attempt('discard the draft', editor.discard);
    setPhase('closed');
  });

  useEffect(() => {
    if (phase === 'closed') goBack();
  }, [phase, goBack]);

  // Media that was added and removed again is no change, but its files must still go.
  useEffect(
    () => () => {
      if (!editor.hasChanges(editor.store.getState())) attempt('tidy up', editor.discard);
    },
    [editor],
  );

  async function save() {
    if (phase !== 'editing') return false;
    Keyboard.dismiss();
    setPhase('saving');
    const saved = await attempt('save this moment', editor.save);
    if (saved) {
      haptics.saved();
      showToast('Moment saved');
      if (editor.changesPlaceInTimeline()) revealMoment(editor.store.getState().draft.id);
    }
    setPhase(saved ? 'closed' : 'editing');
    return saved;
  }

  return { save, cancel: goBack, saving: phase !== 'editing' };
}
