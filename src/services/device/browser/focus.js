export const browserFocus = {
  /** Starts the keyboard and screen readers at a screen's title, unless that screen or an overlay has the focus. */
  arriveAt(screen) {
    const title = screen.querySelector('h1');
    if (!title || screen.contains(document.activeElement) || document.activeElement.closest('[aria-modal]')) return;
    title.tabIndex = -1;
    title.focus({ preventScroll: true });
  },

  /** Notes the focused control. Gives the function that returns to it, unless another has the focus by then. */
  note() {
    const control = document.activeElement;
    return () => {
      if (document.activeElement.matches('body, h1')) control?.focus({ preventScroll: true });
    };
  },

  /** Scrolls the text box that has the focus back into view, where something has come to cover it. */
  keepInView() {
    if (document.activeElement.matches('input')) document.activeElement.scrollIntoView({ block: 'nearest' });
  },

  /** Puts the open overlays but the newest out of the reach of keys and screen readers. Gives the function that undoes it. */
  coverOverlays() {
    const overlays = [...document.querySelectorAll('[aria-modal]')].map((panel) => panel.closest('body > *'));
    const covered = overlays.slice(0, -1).filter(({ inert }) => !inert);
    const setInert = (inert) => covered.forEach((overlay) => overlay.toggleAttribute('inert', inert));
    setInert(true);
    return () => setInert(false);
  },
};
