import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { attempt, showToast } from '../../store/toast';
import { counted } from '../../utils/quantities';
import BottomBar from '../common/BottomBar';
import Button from '../common/Button';
import { confirm } from '../common/Dialog';
import IconButton from '../common/IconButton';

export default function DetailActions({ moment }) {
  const { moments, device } = useServices();
  const goBack = useGoBack();

  async function remove() {
    const media =
      moment.media.length > 0 ? ` and its ${counted(moment.media.length, 'media item')}` : '';
    const sure = await confirm({
      title: 'Delete this moment?',
      body: `“${moment.title}”${media} will be erased from this phone. This cannot be undone.`,
      action: 'Delete moment',
    });
    if (!sure) return;
    // Leaving first spares this screen from showing that its moment is gone.
    goBack();
    await attempt('delete the moment', async () => {
      await moments.remove(moment.id);
      device.haptics.deleted();
      showToast('Moment deleted');
    });
  }

  return (
    <BottomBar style={styles.bar}>
      <IconButton label="Delete" icon="trash-outline" kind="caution" size={54} onPress={remove} />
      <Button
        label="Edit"
        icon="pencil"
        style={styles.edit}
        onPress={() => router.navigate({ pathname: '/editor', params: { id: moment.id } })}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  edit: { flex: 1 },
});
