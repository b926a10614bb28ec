import { useServices } from '../../hooks/useServices';
import { attempt } from '../../store/toast';
import { formatBytes } from '../../utils/quantities';
import Field from '../common/Field';
import Group from '../common/Group';
import Row from '../common/Row';

/** The last backup, for as long as it still takes room on the phone. */
export default function BackupFile({ file }) {
  const { backups } = useServices();
  return (
    <Field label="The backup file">
      <Group>
        <Row
          icon="share-outline"
          title={
            file.predatesRestore ? 'Share the backup from before the restore' : 'Share it again'
          }
          detail={file.name}
          onPress={() => attempt('share the backup', backups.share)}
        />
        <Row
          icon="trash-outline"
          title="Remove it from this phone"
          detail={`Frees ${formatBytes(file.bytes)}. Your moments stay.`}
          mark={null}
          onPress={() => attempt('remove the file', backups.removeFile)}
        />
      </Group>
    </Field>
  );
}
