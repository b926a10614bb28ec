import ChoiceRow from '../common/ChoiceRow';
import Field from '../common/Field';
import Group from '../common/Group';

export default function PlaceList({ heading, places, chosen, onPick }) {
  if (places.length === 0) return null;
  return (
    <Field label={heading}>
      <Group>
        {places.map((place) => (
          <ChoiceRow
            key={place.id}
            role="radio"
            icon="location-outline"
            title={place.name}
            detail={place.formattedAddress}
            checked={place.id === chosen?.id}
            onPress={() => onPick(place)}
          />
        ))}
      </Group>
    </Field>
  );
}
