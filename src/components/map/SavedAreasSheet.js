import { useLiveQuery } from '../../hooks/queries';
import { useDates } from '../../hooks/useDates';
import { useLongTask } from '../../hooks/useLongTask';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../hooks/useServices';
import { attempt } from '../../store/toast';
import { useIsDark } from '../../theme';
import { describeCause } from '../../utils/errors';
import { whenOnPhone } from '../../utils/time';
import Button from '../common/Button';
import Group from '../common/Group';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

export default function SavedAreasSheet({ view, close }) {
  const { map, device } = useServices();
  const { savedAreas } = device.maps;
  const dates = useDates();
  const dark = useIsDark();
  const online = useOnline();
  const areas = useLiveQuery(['saved areas'], savedAreas.list);
  const download = useLongTask();
  const downloading = download.status === 'running';
  const problem = download.error ?? areas.error;

  const save = () =>
    download.run(async (watch) => {
      await savedAreas.save({ ...view, dark, label: await map.nameArea(view.bounds) }, watch);
      await areas.refetch();
    });

  async function remove(id) {
    await attempt('remove the area', () => savedAreas.remove(id));
    await areas.refetch();
  }

  const footer = downloading ? (
    <Button kind="secondary" label="Cancel" onPress={download.cancel} />
  ) : (
    <Button
      icon="download-outline"
      label="Save the area in view"
      disabled={!online || !view}
      onPress={save}
    />
  );

  return (
    <Sheet title="Offline maps" footer={footer} onDismiss={() => !downloading && close()}>
      <Text variant="detail" color="muted" centered>
        A saved area shows its map without internet. Zoom in first to save smaller streets.
      </Text>
      {!online && <Notice icon="cloud-offline-outline" message="Saving an area needs internet." />}
      {problem && (
        <Notice
          icon="alert-circle-outline"
          message={`That did not work. ${describeCause(problem)}`}
        />
      )}
      {areas.data?.length > 0 && (
        <Group>
          {areas.data.map(({ id, label }) => (
            <Row
              key={id}
              icon="map-outline"
              title={label}
              detail={`Saved ${dates.shortDay(whenOnPhone(id))}`}
              action={
                <IconButton
                  label={`Remove ${label}`}
                  icon="trash-outline"
                  kind="plain"
                  onPress={() => remove(id)}
                />
              }
            />
          ))}
        </Group>
      )}
      {downloading && <ProgressBar label="Saving the area" progress={download.progress} />}
    </Sheet>
  );
}
