import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

export default function TextButton({ label, variant = 'control', ...props }) {
  return (
    <Tappable style={styles.button} {...props}>
      <Text variant={variant} color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
