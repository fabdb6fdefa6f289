* {
  box-sizing: border-box;
}
body {
  margin: 0;
  min-height: 100dvh;
  padding: clamp(24px, 10vh, 120px) 20px 24px;
  background: var(--page);
  color: var(--text);
  font:
    16px/24px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  margin-bottom: 24px;
  font-size: 20px;
  font-weight: 700;
}
.card {
  max-width: 440px;
  margin: 0 auto;
  padding: 32px clamp(16px, 5vw, 32px);
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 4px rgb(0 0 0 / 8%);
}
.disc {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 0 auto 16px;
  border-radius: 50%;
  background: var(--accentTint);
}
.disc svg {
  width: 36px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin: 0 0 8px;
  font-size: 24px;
  line-height: 32px;
  text-align: center;
}
p {
  margin: 0 0 24px;
  color: var(--secondary);
  text-align: center;
  overflow-wrap: anywhere;
}
strong {
  display: block;
  color: var(--text);
}
label {
  display: block;
  margin-bottom: 6px;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: inherit;
  font: inherit;
}
input:focus-visible {
  outline-offset: -1px;
}
.error {
  min-height: 20px;
  margin: 6px 0 10px;
  color: var(--danger);
  font-size: 14px;
  line-height: 20px;
  text-align: left;
}

/* One real input lies unseen over the boxes, so pasting, autofill and screen readers all work. */
.code {
  position: relative;
}
.code input {
  position: absolute;
  inset: 0;
  height: 100%;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: transparent;
  caret-color: transparent;
}
.code input::selection {
  background: none;
  color: transparent;
}
#boxes {
  display: flex;
  gap: 6px;
}
#boxes span {
  display: grid;
  flex: 1;
  place-items: center;
  height: 52px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  font-size: 24px;
  font-weight: 700;
}
#boxes span:nth-child(4) {
  margin-right: 8px;
}
.code:focus-within .next {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

button {
  min-height: 44px;
  padding: 0 4px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  color: var(--secondary);
  font-weight: 400;
  cursor: default;
}
button.primary {
  width: 100%;
  min-height: 48px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 16px;
  font-weight: 600;
}
button.primary:hover,
button.primary:active {
  background: var(--accentPressed);
}
button.primary:disabled {
  opacity: 0.6;
}
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 12px 0 -12px;
  font-variant-numeric: tabular-nums;
}
