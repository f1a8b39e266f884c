/* The look of the pages that have no component kit: the tablets and the ticket's page. */
* {
  box-sizing: border-box;
}

:root {
  --mono: ui-monospace, SFMono-Regular, Menlo, Consolas, monospace;
}

body {
  margin: 0;
  background: var(--salon-ground);
  color: var(--salon-ink);
  font:
    1.0625rem / 1.4 system-ui,
    sans-serif;
}

h1,
h2,
p,
ol {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.375rem;
  font-weight: 800;
}

ol {
  list-style: none;
}

h2 {
  font-size: 1.375rem;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

button,
input,
select {
  min-width: 44px;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--salon-edge);
  border-radius: 4px;
  background: var(--salon-paper);
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}

button {
  font-weight: 700;
  cursor: pointer;
  user-select: none;
}

button:active {
  filter: brightness(0.85);
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--salon-ink);
  outline-offset: 2px;
}

.primary {
  border-color: var(--salon-accent);
  background: var(--salon-accent);
  color: var(--salon-onAccent);
}

.quiet {
  border-color: transparent;
  background: none;
  color: var(--salon-inkSoft);
  font-weight: 600;
}

.label {
  color: var(--salon-inkSoft);
  font: 600 0.8125rem var(--mono);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.danger {
  color: var(--salon-danger);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.tight {
  gap: 4px;
}

.buttons {
  display: flex;
  gap: 8px;

  & > * {
    flex: 1;
  }
}

.centred {
  display: grid;
  min-height: 100dvh;
  place-items: center;
  padding: 16px;
}

.slip,
dialog {
  width: min(26rem, 100%);
  padding: 24px;
  border: 1px solid var(--salon-rule);
  border-radius: 4px;
  background: var(--salon-paper);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

.store-heading {
  display: flex;
  align-items: center;
  gap: 0.7em;
  min-width: 0;
  line-height: 1.2;
  overflow-wrap: anywhere;

  & img {
    max-width: 7em;
    height: 2.6em;
    object-fit: contain;
  }

  & p {
    color: var(--salon-inkSoft);
    font-size: 0.8em;
    font-weight: 700;
  }
}
