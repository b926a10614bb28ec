import { Accuracy, getCurrentPositionAsync, hasServicesEnabledAsync } from 'expo-location';

export const location = {
  isSwitchedOn: hasServicesEnabledAsync,

  /** May never answer. Lower accuracies skip GPS, which is all that airplane mode has. */
  async position() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
