/**
 * Notes what an overlay is about to cover, and gives the effect to run while it is open. The web Modal alone looks for
 * its opener only after a field inside has taken the focus, and leaves the overlays beneath it within a reader's reach.
 */
export function prepareOverlay() {
  const opener = document.activeElement;
  const covered = document.querySelectorAll('[aria-modal]:not([inert])');
  const setInert = (inert) => covered.forEach((overlay) => overlay.toggleAttribute('inert', inert));

  return function cover() {
    setInert(true);
    return () => {
      setInert(false);
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  };
}
