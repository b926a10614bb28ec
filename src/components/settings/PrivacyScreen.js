import { useLiveQuery } from '../../hooks/queries';
import { present } from '../../store/overlays';
import BackBar from '../common/BackBar';
import Field from '../common/Field';
import Group from '../common/Group';
import HeroCard from '../common/HeroCard';
import Loaded from '../common/Loaded';
import Page from '../common/Page';
import Row from '../common/Row';
import Screen from '../common/Screen';
import ServerSheet from './ServerSheet';

export default function PrivacyScreen() {
  const query = useLiveQuery(['place server'], ({ placeSearch }) => placeSearch.server());
  return (
    <Screen>
      <BackBar title="Privacy" />
      <Loaded query={query}>
        {(server) => (
          <Page>
            <HeroCard
              overline="No account, no server"
              title="Your moments stay here"
              detail="Your words, photos, videos and recordings are never uploaded, and the phone’s cloud backup leaves them out."
            />
            <Field label="What leaves this phone">
              <Group>
                <Row
                  icon="map-outline"
                  title="To Mapbox, while a map is in view"
                  detail="Which part of the map to draw or save, your internet address, and an anonymous count of users. Its telemetry is off."
                />
                <Row
                  icon="search"
                  title="To the place server"
                  detail="The text that you submit in place search, or the coordinates of a place that needs a name, and your internet address. The OpenStreetMap Foundation runs the standard one."
                />
                <Row
                  icon="share-outline"
                  title="To whoever you choose"
                  detail="A backup file or a media item, when you share it. Neither is encrypted, and a photo may say where it was taken."
                />
              </Group>
            </Field>
            <Group>
              <Row
                icon="globe-outline"
                title="Place server"
                detail={server}
                onPress={() => present(ServerSheet, { server })}
              />
            </Group>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
