import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { describeCause } from '../../utils/errors';
import Button from '../common/Button';
import ButtonPair from '../common/ButtonPair';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import TextField from '../common/TextField';

export default function ServerSheet({ server, close }) {
  const { placeSearch } = useServices();
  const [address, setAddress] = useState(server);
  const [error, setError] = useState(null);
  const save = () =>
    placeSearch.setServer(address).then(close, (failure) => setError(describeCause(failure)));

  const buttons = (
    <ButtonPair>
      <Button kind="secondary" label="Cancel" onPress={close} />
      <Button label="Save" onPress={save} />
    </ButtonPair>
  );

  return (
    <Sheet title="Place server" footer={buttons}>
      <TextField
        label="Address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={save}
        error={error}
      />
      <Text variant="meta" color="muted">
        Any Nominatim server will do. Leave this blank to use the standard one.
      </Text>
    </Sheet>
  );
}
