import { useRef, useState } from 'react';
import { View } from 'react-native';
import { MAX_MEDIA, MEDIA_NOUNS } from '../../services/model';
import { RADII, cardSurface, themedStyles } from '../../theme';
import Field from '../common/Field';
import Icon from '../common/Icon';
import Strip from '../common/Strip';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import MediaTile from './MediaTile';
import Offer from './Offer';
import { useMediaSources } from './useMediaSources';

export default function MediaField({ editor, strip, picking }) {
  const styles = useStyles();
  const stripRef = useRef(null);
  const { pick, take, record } = useMediaSources(editor);
  const [removal, setRemoval] = useState(null);
  const cover = strip.find((item) => item.kind !== 'audio');
  const sources = [
    { label: 'Add photo/video', icon: 'images-outline', onPress: pick },
    { label: 'Take photo/video', icon: 'camera-outline', onPress: take },
    { label: 'Record audio', icon: 'mic-outline', onPress: record },
  ];

  function makeCover(id) {
    editor.makeCover(id);
    stripRef.current.scrollTo({ x: 0 });
  }

  function undoRemoval() {
    removal.undo();
    setRemoval(null);
  }

  function showArrivals() {
    if (strip.at(-1).stage) stripRef.current.scrollToEnd();
  }

  return (
    <Field
      label="Media"
      hint={picking ? 'Fetching…' : strip.length > 0 && `${strip.length} of ${MAX_MEDIA}`}
    >
      {strip.length > 0 && (
        <Strip ref={stripRef} onContentSizeChange={showArrivals}>
          {strip.map((item, index) => (
            <MediaTile
              key={item.id}
              item={item}
              number={index + 1}
              isCover={item === cover}
              onMakeCover={() => makeCover(item.id)}
              onRemove={() => setRemoval({ kind: item.kind, undo: editor.remove(item.id) })}
            />
          ))}
        </Strip>
      )}
      <View style={styles.sources}>
        {sources.map(({ label, icon, onPress }) => (
          <Tappable
            key={label}
            aria-label={label}
            disabled={picking || strip.length >= MAX_MEDIA}
            style={styles.source}
            onPress={onPress}
          >
            <Icon name={icon} size={22} color="accent" />
            <Text variant="tag" centered maxFontSizeMultiplier={1.2} style={styles.sourceLabel}>
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
      {removal?.undo && strip.length < MAX_MEDIA && (
        <Offer
          icon="trash-outline"
          label={`Removed the ${MEDIA_NOUNS[removal.kind]}`}
          action="Undo"
          onUse={undoRemoval}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  sources: { marginTop: 2, flexDirection: 'row', gap: 8 },
  source: {
    ...cardSurface(colors),
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: 11,
    alignItems: 'center',
    gap: 3,
    borderRadius: RADII.field,
  },
  sourceLabel: { letterSpacing: -0.2 },
}));
