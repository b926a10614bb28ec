import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme';
import Icon from '../common/Icon';

export default function Swatch({ color, chosen }) {
  return (
    <View style={[styles.swatch, { backgroundColor: color }]}>
      {chosen && <Icon name="checkmark" size={22} color="onDark" />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: '86%',
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
