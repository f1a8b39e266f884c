/* Sized by the screen, so that a tablet and a television show the same board. */
.board {
  --unit: min(1vw, 1.7vh);
  display: flex;
  flex-direction: column;
  gap: calc(1.5 * var(--unit));
  height: 100dvh;
  padding: calc(2 * var(--unit)) calc(3 * var(--unit));
  font-size: calc(2.2 * var(--unit));
  font-weight: 700;

  & > :is(header, footer) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }

  & :is(h1, h2) {
    font-size: calc(2.8 * var(--unit));
    font-weight: 800;
  }

  & h2 {
    color: var(--salon-inkSoft);
  }

  & [role="status"] {
    margin-left: auto;
    color: var(--salon-warn);
  }

  & button {
    display: flex;
    flex: none;
    align-items: center;
    gap: 8px;
    font-size: 1rem;
  }
}

.panels {
  display: flex;
  flex: 1;
  gap: calc(2 * var(--unit));
  min-height: 0;

  & > div,
  & section {
    display: flex;
    flex: 1 1 0;
    flex-direction: column;
    min-height: 0;
  }

  & > div {
    gap: var(--unit);
    padding: calc(2 * var(--unit));
    border-radius: 4px;
    background: var(--salon-paper);
  }

  & section > div {
    flex: 1;
    container-type: size;
  }

  & ol {
    display: flex;
    flex-wrap: wrap;
    font-family: var(--mono);
    white-space: nowrap;
  }

  & svg {
    width: 0.4em;
    height: 0.4em;
    margin-left: 0.04em;
  }

  & small {
    display: block;
    font:
      800 0.28em / 1.4 system-ui,
      sans-serif;
  }
}

.board > footer {
  flex-wrap: wrap;
  font: 700 calc(5 * var(--unit)) / 1.05 var(--mono);
  white-space: nowrap;

  & small {
    color: var(--salon-inkSoft);
    font:
      600 calc(2 * var(--unit)) system-ui,
      sans-serif;
    white-space: normal;
  }

  & svg {
    width: 1.1em;
    height: 1.1em;
    vertical-align: -0.15em;
  }
}

.calling {
  color: var(--salon-accent);
}

.held {
  color: var(--salon-warn);
}

.more {
  color: var(--salon-inkSoft);
}

@media (orientation: portrait) {
  .board {
    --unit: min(1.5vw, 0.95vh);

    & > header {
      flex-wrap: wrap;
    }
  }

  .panels {
    flex-direction: column;
  }
}
