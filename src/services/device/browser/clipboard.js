/** Hands pasted text to `onPaste`, which answers whether it has taken it. Gives the function that stops it. */
export function watchPaste(onPaste) {
  function handle(event) {
    if (onPaste(event.clipboardData.getData('text/plain'))) event.preventDefault();
  }
  addEventListener('paste', handle);
  return () => removeEventListener('paste', handle);
}
