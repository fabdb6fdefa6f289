body {
  background: #f9fafb;
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid #2563eb;
  outline-offset: 1px;
}

/* A field draws the ring around its whole box, and a title is no control. */
h1:focus-visible,
h2:focus-visible,
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

[role='row']:focus-visible,
[role='tab']:focus-visible {
  outline-offset: -2px;
}
