import { View } from 'react-native';
import { MEDIA_NOUNS } from '../../services/model';
import { themedStyles } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';

export default function Unavailable({ item, problem }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Icon name="eye-off-outline" size={36} color="onDarkMuted" />
      <Text variant="detail" color="onDarkMuted" centered>
        This {MEDIA_NOUNS[item.kind]} {problem}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    position: 'absolute',
    inset: 0,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.heroStart,
  },
}));
