const RESEND_SECONDS = 30;

const byId = (id) => document.getElementById(id);
const [emailStep, codeStep, email, code, resend] = ['email-step', 'code-step', 'email', 'code', 'resend'].map(byId);
const boxes = [...byId('boxes').children];
const fromApp = Object.fromEntries(new URLSearchParams(location.search));
let resendTimer;
let verified;

// Opened by itself, the page has no app to return to. The app's first screen starts a proper sign-in.
if (!fromApp.codeChallenge) location.replace('/');

function explain({ message, details }) {
  if (!details?.field) return message;
  return details.field === 'email' ? details.problem : 'This sign-in link is incomplete. Start again from the app.';
}

async function post(path, body) {
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const reply = await fetch(`/api${path}`, options)
    .then((response) => response.json())
    .catch(() => ({ error: { message: 'Sign-in failed, try again' } }));
  if (reply.error) throw new Error(explain(reply.error), { cause: reply.error.code });
  return reply;
}

async function attempt(form, action) {
  const [button, error] = [form.querySelector('.primary'), form.querySelector('.error')];
  if (button.disabled) return;
  button.disabled = true;
  error.textContent = '';
  try {
    await action();
  } catch ({ message }) {
    error.textContent = message;
    form.querySelector('input').focus();
  }
  button.disabled = false;
}

function show(step) {
  emailStep.hidden = step !== emailStep;
  codeStep.hidden = step !== codeStep;
  step.querySelector('.error').textContent = '';
  step.querySelector('input').focus();
}

function setCode(text) {
  code.value = text.replace(/\D/g, '').slice(0, boxes.length);
  boxes.forEach((box, index) => {
    box.textContent = code.value[index] ?? '';
    box.classList.toggle('next', index === Math.min(code.value.length, boxes.length - 1));
  });
}

function countDown(seconds) {
  clearTimeout(resendTimer);
  resend.disabled = seconds > 0;
  resend.textContent = seconds > 0 ? `New code in ${seconds} s` : 'Send a new code';
  if (seconds > 0) resendTimer = setTimeout(countDown, 1000, seconds - 1);
}

function askForCode(secondsToResend) {
  email.value = history.state.sentTo;
  byId('sent-to').textContent = history.state.sentTo;
  setCode('');
  show(codeStep);
  countDown(secondsToResend);
}

async function sendCode() {
  const sentTo = email.value.trim();
  const { requestId } = await post('/auth/code', { ...fromApp, email: sentTo });
  // A phone may unload the page while its user is reading the mail.
  history.replaceState({ requestId, sentTo }, '');
  verified = null;
  askForCode(RESEND_SECONDS);
}

async function verifyCode() {
  if (code.value.length < boxes.length) throw new Error(`Enter all ${boxes.length} digits.`);
  try {
    // Android's browsers may open an app only straight after a tap, so Continue tries the same link again.
    verified ??= await post('/auth/verify', { requestId: history.state.requestId, code: code.value });
    location.replace(verified.redirectTo);
  } catch (error) {
    if (['code_wrong', 'code_expired'].includes(error.cause)) setCode('');
    throw error;
  }
}

function onSubmit(form, action) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    attempt(form, action);
  });
}

onSubmit(emailStep, sendCode);
onSubmit(codeStep, verifyCode);
resend.addEventListener('click', () => attempt(codeStep, sendCode));
byId('change').addEventListener('click', () => show(emailStep));
code.addEventListener('input', () => {
  setCode(code.value);
  if (code.value.length === boxes.length) codeStep.requestSubmit();
});
if (history.state) askForCode(0);
