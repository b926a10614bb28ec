import { ADD_BUTTON, GUTTER, RADII, SHADOW, themedStyles } from '../../theme';
import Icon from './Icon';
import { openNewMoment } from './navigation';
import Tappable from './Tappable';

/** The floating "+". The new moment starts in `category`, if there is one. */
export default function AddButton({ category }) {
  const styles = useStyles();
  return (
    <Tappable aria-label="New moment" style={styles.button} onPress={() => openNewMoment(category)}>
      <Icon name="add" size={30} color="onPrimary" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: ADD_BUTTON,
    height: ADD_BUTTON,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.page}, ${SHADOW}`,
  },
}));
