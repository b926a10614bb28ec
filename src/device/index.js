import Constants from 'expo-constants';
import { useKeepAwake } from 'expo-keep-awake';
import { openDatabaseAsync } from 'expo-sqlite';
import { basics } from './basics';
import DateTimePicker from './DateTimePicker';
import { files } from './files';
import { location } from './location';
import { createMaps } from './mapbox';
import { network } from './network';
import { createNominatim } from './nominatim';
import { permissions } from './permissions';
import { picker } from './picker';
import { useAudioPlayback, useVideoPlayback } from './playback';
import { createShare } from './share';
import { thumbnails } from './thumbnails';
import { useRecorder } from './useRecorder';

/** Everything that the app asks of the phone. */
export function createDevice() {
  const { name, version, extra } = Constants.expoConfig;
  return {
    ...basics,
    connectDatabase: () => openDatabaseAsync('heartwood.db'),
    createPlaceService: (server) =>
      createNominatim({ server, userAgent: `${name}/${version} (${extra.appId})` }),
    maps: createMaps(extra.mapboxToken),
    share: createShare(),
    DateTimePicker,
    files,
    location,
    network,
    permissions,
    picker,
    thumbnails,
    useAudioPlayback,
    useKeepAwake,
    useRecorder,
    useVideoPlayback,
  };
}
