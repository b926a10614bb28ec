import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { photoOffers } from '../../services/drafts';
import { fieldErrors } from '../../services/editor';
import { stripOf } from '../../services/editor/attachments';
import { GUTTER } from '../../theme';
import Button from '../common/Button';
import Page from '../common/Page';
import Text from '../common/Text';
import TextButton from '../common/TextButton';
import TextField from '../common/TextField';
import CategoryField from './CategoryField';
import MediaField from './MediaField';
import PlaceField from './PlaceField';
import { useEditorExit } from './useEditorExit';
import { usePlacing } from './usePlacing';
import WhenField from './WhenField';

export default function EditorForm({ editor }) {
  const state = useStore(editor.store);
  const { draft } = state;
  const { save, cancel, saving } = useEditorExit(editor);
  const pageRef = useRef(null);
  const noteRef = useRef(null);

  const placing = usePlacing(editor);

  const errors = fieldErrors(draft);
  const offers = photoOffers(draft);

  async function saveOrShowError() {
    if (!(await placing.allowsSave()) || (await save())) return;
    if (errors.title) pageRef.current.scrollTo({ y: 0 });
    else if (errors.note) pageRef.current.scrollToEnd();
  }

  // The note is last, and iOS does not scroll a multiline field clear of the keyboard.
  function keepNoteInView() {
    if (noteRef.current?.isFocused()) pageRef.current.scrollToEnd();
  }

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.side}>
          <TextButton label="Cancel" variant="body" onPress={cancel} />
        </View>
        <Text variant="cardTitle" role="heading" centered maxFontSizeMultiplier={1.3}>
          {draft.isNew ? 'New moment' : 'Edit moment'}
        </Text>
        <Button small label="Save" busy={saving} onPress={saveOrShowError} />
      </View>
      <Page
        ref={pageRef}
        style={saving && styles.frozen}
        onLayout={keepNoteInView}
        onContentSizeChange={keepNoteInView}
      >
        <TextField
          label="Title"
          placeholder="What happened?"
          value={draft.title}
          onChangeText={(title) => editor.update({ title })}
          error={(state.saveWasTried || draft.title.trim() !== '') && errors.title}
          enterKeyHint="done"
        />
        <WhenField when={draft} offer={offers.when} onChange={editor.update} />
        <MediaField editor={editor} strip={stripOf(state)} picking={state.picking} />
        <CategoryField
          categoryId={draft.categoryId}
          onChange={(categoryId) => editor.update({ categoryId })}
        />
        <PlaceField place={draft.place} offer={offers.position} placing={placing} />
        <TextField
          ref={noteRef}
          multiline
          label="Note"
          placeholder="What do you want to remember?"
          value={draft.note}
          onChangeText={(note) => editor.update({ note })}
          onFocus={keepNoteInView}
          error={errors.note}
        />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  side: { minWidth: 74, alignItems: 'flex-start' },
  frozen: { pointerEvents: 'none' },
});
