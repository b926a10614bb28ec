import Button from '../common/Button';
import ButtonPair from '../common/ButtonPair';
import Sheet from '../common/Sheet';

export default function FilterSheet({ title, onClear, onDone, children }) {
  const buttons = (
    <ButtonPair>
      <Button kind="secondary" label="Clear" onPress={onClear} />
      <Button label="Done" onPress={onDone} />
    </ButtonPair>
  );
  return (
    <Sheet title={title} footer={buttons}>
      {children}
    </Sheet>
  );
}
