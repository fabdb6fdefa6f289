// A pressed control may go or be disabled, as Save is. Where it was the page's last, or a dialog came between, a
// browser's Tab would start again at the top.

const isStop = (element) => element.tabIndex >= 0 && !element.disabled && element.getClientRects().length > 0;
const listStops = () =>
  [...document.querySelectorAll('#root :is(button, input, select, textarea, [tabindex])')].filter(isStop);

/** From now on, Tab goes to whatever has taken the place of the control that was last pressed by key, if that is gone. */
export function keepTabPlace() {
  let pressed = null;

  function onKeyDown(event) {
    const { key, target } = event;
    if ((key === 'Enter' || key === ' ') && target.matches('#root button')) {
      const stops = listStops();
      pressed = { control: target, before: stops.slice(0, stops.indexOf(target)) };
    }
    if (key !== 'Tab' || target !== document.body || !pressed || isStop(pressed.control)) return;
    const stops = listStops();
    const previous = stops.indexOf(pressed.before.findLast(isStop));
    const next = stops[previous + (event.shiftKey ? 0 : 1)] ?? stops.at(-1);
    pressed = null;
    event.preventDefault();
    next?.focus();
  }

  addEventListener('keydown', onKeyDown, { capture: true });
  addEventListener('pointerdown', () => (pressed = null));
}
