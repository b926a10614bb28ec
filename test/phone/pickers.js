import { Platform, View } from 'react-native';
import { permission, phone } from '.';

async function answer() {
  await phone.slowPicker;
  const assets = phone.nextPicked.splice(0);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  launchImageLibraryAsync: answer,
  launchCameraAsync: answer,
  requestCameraPermissionsAsync: permission('camera'),
  async getPendingResultAsync() {
    const assets = phone.pendingPicked;
    phone.pendingPicked = null;
    return assets && { canceled: false, assets };
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!phone.nextDocument) return { canceled: true, assets: null };
    const { bytes, provider = 'downloads' } = phone.nextDocument;
    const uri =
      Platform.OS === 'ios' ? 'file:///app/tmp/Inbox/picked' : `content://${provider}/picked`;
    phone.files.set(uri, bytes);
    return { canceled: false, assets: [{ uri }] };
  },
};

export const dateTimePicker = {
  __esModule: true,
  default: (props) => <View testID="ios-date-picker" {...props} />,
  DateTimePickerAndroid: {
    open(props) {
      phone.dateDialog = props;
    },
  },
};
