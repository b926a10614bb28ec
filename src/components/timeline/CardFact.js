import { StyleSheet, View } from 'react-native';
import Icon from '../common/Icon';
import Text from '../common/Text';

export default function CardFact({ icon, label, color = 'muted' }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="meta" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
});
