import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { GUTTER, themedStyles } from '../../theme';
import IconButton from '../common/IconButton';
import MediaViewer from './MediaViewer';
import ShareButton from './ShareButton';

const ITEMS_AHEAD = 5;

export default function FullScreenViewer({ items, firstId, onNearEnd, renderCaption }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [currentId, setCurrentId] = useState(firstId);
  const index = items.findIndex((item) => item.id === currentId);
  const show = (at) => setCurrentId(items[at].id);

  useEffect(() => {
    if (!isFocused) return;
    // The item is gone if it was deleted from the screen above.
    if (index < 0) goBack();
    else if (index >= items.length - ITEMS_AHEAD) onNearEnd?.();
  }, [index, items, isFocused, goBack, onNearEnd]);

  if (index < 0) return <View style={styles.screen} />;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.bar}>
        <IconButton label="Close" icon="close" kind="onPhoto" onPress={goBack} />
        <ShareButton item={items[index]} />
      </View>
      <MediaViewer items={items} index={index} onIndexChange={show} />
      <View style={styles.bar}>
        <IconButton
          label="Previous"
          icon="chevron-back"
          kind="onPhoto"
          disabled={index === 0}
          onPress={() => show(index - 1)}
        />
        {renderCaption(items[index], index)}
        <IconButton
          label="Next"
          icon="chevron-forward"
          kind="onPhoto"
          disabled={index === items.length - 1}
          onPress={() => show(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
}));
