import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';
import Text from './Text';

export default function YearHeading({ year }) {
  return (
    <Text variant="cardTitle" role="heading" style={styles.heading}>
      {year}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 8 },
});
