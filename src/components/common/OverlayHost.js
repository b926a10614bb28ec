import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../store/overlays';

export const OverlayContext = createContext(null);

/** Draws the presented sheets and dialogs over `children`. A screen reader sees only the top one. */
export default function OverlayHost({ children }) {
  const overlays = useOverlays((state) => state.overlays);
  const top = overlays.filter((overlay) => !overlay.leaving).at(-1);
  return (
    <>
      <View style={styles.beneath} aria-hidden={Boolean(top)} collapsable={false}>
        {children}
      </View>
      {overlays.map((overlay) => (
        // While it leaves, its frame still takes the second tap of a double tap.
        <View
          key={overlay.id}
          style={styles.frame}
          aria-hidden={overlay !== top}
          collapsable={false}
        >
          <View style={[styles.beneath, overlay.leaving && styles.leaving]}>
            <OverlayContext value={overlay}>
              <overlay.Component {...overlay.props} close={overlay.close} />
            </OverlayContext>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  beneath: { flex: 1 },
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
});
