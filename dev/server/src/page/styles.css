/* Extends the hosted sign-in page's stylesheet, which supplies the tokens, fonts and controls. */
:root {
  color-scheme: dark;
}
main {
  max-width: 77.5rem;
}
header,
.row,
li,
h2 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
header {
  flex-wrap: wrap;
  margin-bottom: 2rem;
}
.columns,
.stack {
  display: grid;
  align-items: start;
  gap: 1rem;
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 26rem), 1fr));
}
section {
  min-width: 0;
  padding: 1.25rem;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-card);
  background: var(--color-card);
  font-size: 0.875rem;
}
h2 {
  margin-bottom: 0.75rem;
  color: var(--color-muted);
}
h2 a {
  margin: -1rem;
  padding: 1rem;
  color: var(--color-primary);
  text-decoration: none;
}
strong {
  font-size: 0.9375rem;
}
label {
  margin-top: 1rem;
}
input,
.button {
  min-width: 0;
  min-height: 2.75rem;
  padding: 0.5rem 1rem;
}
.button {
  flex: none;
  width: auto;
  margin: 0;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  margin-block: 0.25rem;
  color: var(--color-muted);
  font-weight: 400;
}
.checkbox input {
  width: 1rem;
  accent-color: var(--color-primary);
}
ul {
  max-height: 42rem;
  margin-inline: -0.25rem;
  padding: 0 0.25rem;
  overflow-y: auto;
}
li,
details,
.empty {
  padding-block: 0.75rem;
  border-top: 1px solid var(--color-line);
}
.tag {
  padding: 0.125rem 0.5rem;
  border-radius: 1rem;
  background: var(--color-free-tint);
  color: var(--color-free);
  font-size: 0.75rem;
  white-space: nowrap;
}
time {
  font:
    1.75rem/1.3 "DM Serif Display",
    serif;
}
.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6.5rem, 1fr));
  gap: 0.5rem;
  margin-top: 1rem;
}
summary {
  cursor: pointer;
}
summary span {
  display: block;
  color: var(--color-muted);
}
pre {
  margin-top: 0.75rem;
  padding: 1rem;
  border-radius: var(--radius-control);
  background: var(--color-background);
  font: inherit;
  white-space: pre-wrap;
}
code {
  color: var(--color-foreground);
  font-family: "Geist Mono", monospace;
}
