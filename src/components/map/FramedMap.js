import { useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useDevice } from '../../hooks/useServices';
import { themedStyles, useColors, useIsDark } from '../../theme';
import { cameraFraming } from '../../utils/geo';

/** The device's MapView, filling its parent and opening on all of `points`. */
export default function FramedMap({ points, ...props }) {
  const styles = useStyles();
  const { MapView } = useDevice().maps;
  const surroundings = { colors: useColors(), dark: useIsDark(), online: useOnline() };
  const [camera, setCamera] = useState(null);

  function frame({ nativeEvent: { layout } }) {
    if (!camera && layout.width > 0) setCamera(cameraFraming(points, layout));
  }

  return (
    <View testID="map" style={styles.base} onLayout={frame}>
      {camera && <MapView points={points} initialCamera={camera} {...surroundings} {...props} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  base: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.mapBase },
}));
