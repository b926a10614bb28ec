import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { MOTION } from '../theme';

// Sheets and dialogs are drawn above the router and not in a Modal: while a Modal is leaving, iOS
// presents nothing else, the camera included.
export const useOverlays = create(() => ({ overlays: [] }));

let lastId = 0;

const changeOverlays = (change) =>
  useOverlays.setState(({ overlays }) => ({ overlays: change(overlays) }));

/**
 * Shows a sheet or dialog, and resolves with what it passes to its `close` prop. Dismissing it
 * gives undefined, and so does a second tap on the control that opened it.
 */
export function present(Component, props) {
  const top = useOverlays.getState().overlays.at(-1);
  if (top?.Component === Component && !top.leaving) return Promise.resolve(undefined);

  Keyboard.dismiss();
  lastId += 1;
  const id = lastId;
  return new Promise((resolve) => {
    function close(result) {
      changeOverlays((all) =>
        all.map((each) => (each.id === id ? { ...each, leaving: true } : each)),
      );
      setTimeout(
        () => changeOverlays((all) => all.filter((each) => each.id !== id)),
        MOTION.duration,
      );
      resolve(result);
    }
    changeOverlays((all) => [...all, { id, Component, props, close, leaving: false }]);
  });
}
