/* Sized by the screen, so that a tablet and a television show the same board. */
.board {
  --unit: min(1vw, 1.7vh);
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / 1fr 1fr;
  gap: calc(2 * var(--unit));
  height: 100dvh;
  padding: calc(2 * var(--unit)) calc(3 * var(--unit));
  font-family: var(--mono);
  font-weight: 700;
  line-height: 1.05;

  & > :is(header, footer) {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }

  & :is(h1, h2, p) {
    font:
      800 calc(2.8 * var(--unit)) / 1.3 system-ui,
      sans-serif;
  }

  & p {
    color: var(--salon-warn);
  }

  & h2 {
    color: var(--salon-inkSoft);
  }

  & > div {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    overflow: hidden;
    padding: calc(2 * var(--unit));
    border-radius: 4px;
    background: var(--salon-paper);
  }

  & ol {
    display: flex;
    flex-wrap: wrap;
  }

  & > footer {
    font-size: calc(5.4 * var(--unit));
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
    grid-template: auto minmax(0, 1fr) minmax(0, 1fr) auto / 1fr;
  }
}
