import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google server. Without that probe only `isConnected` is meaningful.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isOnline = (state) => state.isConnected !== false;

export const network = {
  isOnline: async () => isOnline(await NetInfo.fetch()),
  /** Calls back with the current state, then on each change. Gives the way to stop. */
  watch: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
};
