import { useLocalSearchParams } from 'expo-router';
import { useMoment } from '../../hooks/queries';
import Gone from '../common/Gone';
import Loaded from '../common/Loaded';
import MomentDetail from './MomentDetail';

export default function DetailScreen() {
  const { id } = useLocalSearchParams();
  return (
    <Loaded query={useMoment(id)}>
      {(moment) => (moment ? <MomentDetail moment={moment} /> : <Gone />)}
    </Loaded>
  );
}
