<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in · Shelfward</title>
    <link rel="icon" href="/sign-in/mark.svg" />
    <link rel="stylesheet" href="/sign-in/palette.css" />
    <link rel="stylesheet" href="/sign-in/page.css" />
    <script type="module" src="/sign-in/page.js"></script>
  </head>
  <body>
    <header class="brand"><img src="/sign-in/mark.svg" alt="" width="32" height="32" />Shelfward</header>
    <main class="card">
      <form id="email-step" novalidate>
        <div class="disc">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="5" y="10.5" width="14" height="10" rx="2.5" />
            <path d="M8.25 10.5v-3a3.75 3.75 0 0 1 7.5 0v3M12 14.5v2" />
          </svg>
        </div>
        <h1>Sign in</h1>
        <p>We will mail you a code. There is no password to remember.</p>
        <label for="email">E-mail address</label>
        <input
          id="email"
          type="email"
          autocomplete="email"
          autocapitalize="none"
          aria-describedby="email-error"
          required
          autofocus
        />
        <p id="email-error" class="error" role="alert"></p>
        <button class="primary">Send code</button>
      </form>

      <form id="code-step" novalidate hidden>
        <div class="disc">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="3" y="5.5" width="18" height="13" rx="2.5" />
            <path d="m6 9 6 4.5L18 9" />
          </svg>
        </div>
        <h1>Check your mail</h1>
        <p id="code-lead">We sent an 8-digit code to <strong id="sent-to"></strong></p>
        <label for="code">Sign-in code</label>
        <div class="code">
          <input
            id="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-describedby="code-lead code-error"
            required
          />
          <div id="boxes" aria-hidden="true">
            <span></span><span></span><span></span><span></span><span></span><span></span><span></span><span></span>
          </div>
        </div>
        <p id="code-error" class="error" role="alert"></p>
        <button class="primary">Continue</button>
        <div class="links">
          <button type="button" id="resend"></button>
          <button type="button" id="change">Use another address</button>
        </div>
      </form>
    </main>
  </body>
</html>
