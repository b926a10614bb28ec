import { registerRootComponent } from 'expo';
import App from '../src/App';
import { basics } from '../src/device/basics';
import { useAudioPlayback, useVideoPlayback } from '../src/device/playback';
import { shrinkPhoto } from '../src/device/shrinkPhoto';
import { useRecorder } from '../src/device/useRecorder';
import { options } from './options';
import { fillLibrary } from './sample';
import { connectDatabase } from './standIns/database';
import DateTimePicker from './standIns/DateTimePicker';
import { files, loadFiles } from './standIns/files';
import MapView from './standIns/MapView';
import { picker, share, videoThumbnail } from './standIns/media';
import { location, network, permissions, placeService, savedAreas } from './standIns/surroundings';

const nothing = () => {};

const device = {
  ...basics,
  connectDatabase: () => loadFiles().then(() => connectDatabase(fillLibrary)),
  createPlaceService: () => placeService,
  haptics: { saved: nothing, deleted: nothing },
  maps: options.hasMapToken ? { MapView, savedAreas } : null,
  thumbnails: { photo: shrinkPhoto, video: videoThumbnail },
  useKeepAwake: nothing,
  DateTimePicker,
  files,
  location,
  network,
  permissions,
  picker,
  share,
  useAudioPlayback,
  useRecorder,
  useVideoPlayback,
};

registerRootComponent(() => <App device={device} />);
