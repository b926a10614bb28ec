import { router } from 'expo-router';
import { useScreenQuery } from '../../hooks/queries';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { present } from '../../store/overlays';
import { attempt } from '../../store/toast';
import { formatBytes } from '../../utils/quantities';
import BackupFile from '../backup/BackupFile';
import Group from '../common/Group';
import Loaded from '../common/Loaded';
import { choose } from '../common/MenuSheet';
import { openRestore } from '../common/navigation';
import Page from '../common/Page';
import Row from '../common/Row';
import Screen from '../common/Screen';
import ScreenTitle from '../common/ScreenTitle';
import Text from '../common/Text';
import BackupHero from './BackupHero';
import StorageSheet from './StorageSheet';

const ORDERS = { desc: 'Newest first', asc: 'Oldest first' };
const LOCATION_STATUS = {
  granted: 'Allowed while using the app',
  denied: 'Not allowed',
  undetermined: 'Asked when you first use it',
};

const readOverview = async ({ settings, backups, device }) => ({
  sortDirection: (await settings.read()).sortDirection,
  backup: await backups.status(),
  locationStatus: await device.permissions.locationStatus(),
});

export default function SettingsScreen() {
  const { settings, device } = useServices();
  const query = useScreenQuery(['settings'], readOverview);
  const storage = useScreenQuery(['storage'], ({ media }) => media.storageUsed());
  // The keeper may be back from system settings.
  useAppState('active', query.refetch);

  async function chooseOrder(current) {
    const options = Object.entries(ORDERS).map(([value, title]) => ({ value, title }));
    const direction = await choose({ title: 'Order within a year', options, current });
    if (direction) await attempt('change the order', () => settings.setSortDirection(direction));
  }

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <Loaded query={query}>
        {({ sortDirection, backup, locationStatus }) => (
          <Page>
            <BackupHero backup={backup} />
            {backup.file && <BackupFile file={backup.file} />}
            <Group>
              <Row
                icon="download-outline"
                title="Restore"
                detail="From a backup file"
                onPress={openRestore}
              />
              <Row
                icon="server-outline"
                title="Storage used"
                detail={
                  storage.data
                    ? formatBytes(storage.data.total)
                    : (storage.error?.message ?? 'Counting…')
                }
                onPress={() => storage.data && present(StorageSheet, { used: storage.data })}
              />
            </Group>
            <Group>
              <Row
                icon="swap-vertical"
                title="Order within a year"
                detail={ORDERS[sortDirection]}
                onPress={() => chooseOrder(sortDirection)}
              />
              <Row
                icon="location-outline"
                title="Location permission"
                detail={LOCATION_STATUS[locationStatus]}
                accessibilityHint="Opens system settings"
                onPress={() => attempt('open system settings', device.permissions.openSettings)}
              />
            </Group>
            <Group>
              <Row
                icon="shield-checkmark-outline"
                title="Privacy"
                detail="What leaves this phone"
                onPress={() => router.navigate('/privacy')}
              />
            </Group>
            <Text variant="meta" color="muted" centered>
              Heartwood {device.appVersion}
            </Text>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
