import { router } from 'expo-router';
import { View } from 'react-native';
import { GUTTER, TOUCH, themedStyles } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import { searchPill } from '../common/SearchBox';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

export default function SearchEntry() {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Tappable
        aria-label="Search moments"
        style={styles.field}
        onPress={() => router.navigate('/search')}
      >
        <Icon name="search" size={18} color="muted" />
        <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          Search moments
        </Text>
      </Tappable>
      <IconButton
        label="Filters"
        icon="options-outline"
        size={TOUCH + 2}
        onPress={() => router.navigate('/search?start=filters')}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: GUTTER, paddingBottom: 10, flexDirection: 'row', gap: 8 },
  field: searchPill(colors),
}));
