/* Unlike the Dailies theme on purpose: these pages belong to a third party. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #14171c);
  --text: light-dark(#1a1f29, #eef1f5);
  --muted: light-dark(#566070, #a6afbd);
  --divider: light-dark(#dfe3e9, #2e343e);
  --border: light-dark(#838d9c, #717b8a);
  --accent: light-dark(#2350c8, #94b2ff);
  --error: light-dark(#b3261e, #ffa39c);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

header {
  padding: 0.625rem 1rem;
  background: #ffe08a;
  color: #3d2e00;
  font-size: 0.875rem;
  text-align: center;
}
header strong {
  display: block;
}

main {
  display: grid;
  gap: 1rem;
  max-width: 28rem;
  margin-inline: auto;
  padding: 1.5rem 1rem 3rem;
}

h1 {
  font-size: 1.5rem;
}
h2 {
  margin-block: 1rem -0.75rem;
  font-size: 1.0625rem;
}
p {
  color: var(--muted);
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
  padding-block: 0.5rem;
}
dt {
  overflow-wrap: anywhere;
}
.total {
  border-top: 1px solid var(--divider);
  font-weight: 700;
}

form {
  display: grid;
  gap: 0.75rem;
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
}
label {
  display: block;
  margin-bottom: 0.25rem;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
.button {
  width: 100%;
  padding: 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.375rem;
  background: none;
  color: inherit;
  font: inherit;
}

input[aria-invalid="true"] {
  border-color: var(--error);
}
.error {
  color: var(--error);
  font-size: 0.875rem;
}

.button {
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--background);
}
.button:active,
li a:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

ul {
  padding: 0;
  list-style: none;
}
li a {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 0.5rem;
  min-height: 2.75rem;
  border-top: 1px solid var(--divider);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
li span {
  color: var(--muted);
  font-weight: 400;
}
