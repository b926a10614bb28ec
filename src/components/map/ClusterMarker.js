import { attempt } from '../../store/toast';
import { RADII, SHADOW, themedStyles } from '../../theme';
import { counted } from '../../utils/quantities';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

export default function ClusterMarker({ count, onOpen }) {
  const styles = useStyles();
  return (
    <Tappable
      testID="marker"
      aria-label={`${counted(count, 'moment')} here`}
      style={styles.cluster}
      onPress={() => attempt('open these moments', onOpen)}
    >
      <Text variant="strong" color="onDark" maxFontSizeMultiplier={1.2}>
        {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cluster: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.onDark,
    backgroundColor: colors.ink,
    boxShadow: SHADOW,
  },
}));
