import type { ReactNode } from 'react';
import { useOverlay } from '../../providers/OverlayProvider';

/** Closes a dialog with its answer, or with none if it was dismissed. */
export type Close<Answer = never> = (answer?: Answer) => void;

type OpenDialog = <Answer = never>(
  render: (close: Close<Answer>) => ReactNode,
) => Promise<Answer | undefined>;

export function useDialog(): OpenDialog {
  const openOverlay = useOverlay();
  return (render) =>
    new Promise((resolve) => {
      const overlay = openOverlay();
      overlay.draw(
        render((answer) => {
          overlay.close();
          resolve(answer);
        }),
      );
    });
}
