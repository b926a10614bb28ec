import BottomBar from '../common/BottomBar';
import Button from '../common/Button';
import PlaceCard from './PlaceCard';

export default function ChosenPlace({ place, onDone }) {
  return (
    <BottomBar>
      <PlaceCard place={place} />
      <Button label="Done" onPress={onDone} />
    </BottomBar>
  );
}
