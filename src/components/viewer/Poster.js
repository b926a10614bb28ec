import { themedStyles } from '../../theme';
import Thumbnail from '../common/Thumbnail';

/** An item's thumbnail, behind the original until that appears. */
export default function Poster({ item, contentFit }) {
  return <Thumbnail item={item} contentFit={contentFit} style={useStyles().poster} />;
}

const useStyles = themedStyles((colors) => ({
  poster: { position: 'absolute', inset: 0, backgroundColor: colors.stage },
}));
