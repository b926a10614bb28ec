import Gone from '../src/components/common/Gone';

export default function NotFound() {
  return (
    <Gone title="There is nothing here" body="That link does not lead anywhere in Heartwood." />
  );
}
