import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { draftOf } from '../../services/drafts';
import { openEditor } from '../../services/editor';
import { attempt } from '../../store/toast';
import { Refusal } from '../../utils/errors';
import Screen from '../common/Screen';
import { offerDraft } from './draftOffer';
import EditorForm from './EditorForm';

/** The editor that the route asks for, or null if the keeper would rather leave a draft waiting. */
async function editorFor(services, params) {
  const { drafts, moments } = services;
  const waiting = await drafts.load();
  if (waiting) {
    const answer = params.draft === 'continue' ? 'continue' : await offerDraft(drafts, waiting);
    if (answer === 'continue') return openEditor(services, waiting, { resumed: true });
    if (answer !== 'discarded') return null;
  }
  if (!params.id) return openEditor(services, drafts.blank(params.categoryId));

  const moment = await moments.get(params.id);
  if (!moment) throw new Refusal('This moment is no longer here.');
  return openEditor(services, draftOf(moment));
}

export default function EditorScreen() {
  const services = useServices();
  const params = useLocalSearchParams();
  const goBack = useGoBack();
  const [editor, setEditor] = useState(null);

  const open = useEffectEvent(() => attempt('open the editor', () => editorFor(services, params)));
  useEffect(() => {
    open().then((opened) => (opened ? setEditor(opened) : goBack()));
  }, [goBack]);

  return <Screen hasFields>{editor && <EditorForm editor={editor} />}</Screen>;
}
