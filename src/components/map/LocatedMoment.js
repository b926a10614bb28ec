import { View } from 'react-native';
import { useCard } from '../../hooks/queries';
import MomentRow, { MOMENT_ROW_HEIGHT } from '../common/MomentRow';

export default function LocatedMoment({ id, style }) {
  const { data: card } = useCard(id);
  return card ? (
    <MomentRow card={card} style={style} />
  ) : (
    <View style={{ height: MOMENT_ROW_HEIGHT }} />
  );
}
