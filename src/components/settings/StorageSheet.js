import { formatBytes } from '../../utils/quantities';
import Button from '../common/Button';
import Group from '../common/Group';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

const PARTS = {
  photo: { title: 'Photos', icon: 'image-outline' },
  video: { title: 'Videos', icon: 'videocam-outline' },
  audio: { title: 'Recordings', icon: 'mic-outline' },
  thumbnails: { title: 'Thumbnails', icon: 'grid-outline' },
  text: { title: 'Words, dates and places', icon: 'document-text-outline' },
};

export default function StorageSheet({ used, close }) {
  return (
    <Sheet
      title={`${formatBytes(used.total)} used`}
      footer={<Button label="Done" onPress={close} />}
    >
      <Group>
        {Object.entries(PARTS).map(([part, row]) => (
          <Row key={part} {...row} detail={used[part] ? formatBytes(used[part]) : 'None'} />
        ))}
      </Group>
    </Sheet>
  );
}
