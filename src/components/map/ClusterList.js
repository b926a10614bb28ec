import { View } from 'react-native';
import { RADII, SHADOW, themedStyles } from '../../theme';
import { counted } from '../../utils/quantities';
import IconButton from '../common/IconButton';
import { MOMENT_ROW_HEIGHT } from '../common/MomentRow';
import Text from '../common/Text';
import LocatedList, { ROW_GAP } from './LocatedList';

// Part of a row shows that there is more.
const MOST_ROWS_IN_VIEW = 2.6;

/** The moments of a cluster that no zoom can split. */
export default function ClusterList({ ids, onClose }) {
  const styles = useStyles();
  const height = Math.min(ids.length, MOST_ROWS_IN_VIEW) * (MOMENT_ROW_HEIGHT + ROW_GAP);
  return (
    <View style={styles.panel}>
      <View style={styles.bar}>
        <Text variant="cardTitle" role="heading">
          {counted(ids.length, 'moment')} at this spot
        </Text>
        <IconButton label="Close the list" icon="close" kind="plain" onPress={onClose} />
      </View>
      <View style={[styles.list, { height }]}>
        <LocatedList ids={ids} contentContainerStyle={styles.rows} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { borderRadius: RADII.sheet, backgroundColor: colors.page, boxShadow: SHADOW },
  bar: {
    padding: 6,
    paddingLeft: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  list: {
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  rows: { paddingHorizontal: ROW_GAP },
}));
