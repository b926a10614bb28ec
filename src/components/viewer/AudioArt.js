import { StyleSheet, View } from 'react-native';
import HeroBackdrop from '../common/HeroBackdrop';
import Icon from '../common/Icon';
import Text from '../common/Text';

export default function AudioArt() {
  return (
    <View style={styles.page}>
      <HeroBackdrop right={50} top={150} />
      <Icon name="volume-medium" size={44} color="onDark" />
      <Text variant="overline" color="onDarkMuted">
        Audio
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
