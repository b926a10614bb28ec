import { View } from 'react-native';
import { RADII, themedStyles } from '../../theme';
import HeroBackdrop from './HeroBackdrop';
import Text from './Text';

export default function HeroCard({ overline, title, detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <HeroBackdrop right={60} top={50} />
      <Text variant="overline" color="onDarkMuted">
        {overline}
      </Text>
      <Text variant="title" color="onDark">
        {title}
      </Text>
      <Text variant="detail" color="onDarkMuted">
        {detail}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 20,
    gap: 2,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  action: { marginTop: 12 },
}));
