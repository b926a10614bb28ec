import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { GUTTER } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

/** The top of a stacked screen: the way back, then a title or other content. */
export default function BackBar({ title, onBack, children }) {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton label="Back" icon="chevron-back" kind="accent" onPress={onBack ?? goBack} />
      {title && (
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: 4,
    paddingRight: GUTTER,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
