@import "../../ui/plain.css";

main {
  max-width: 28rem;
  margin: 0 auto;
  padding: 16px;

  & > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }
}

.button {
  display: grid;
  min-height: 48px;
  padding: 4px 12px;
  place-items: center;
  border-radius: 4px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;

  &:not(.primary) {
    border: 1px solid var(--salon-edge);
    background: var(--salon-paper);
    color: inherit;
  }
}

.callout {
  padding: 12px 16px;
  border: 2px solid var(--salon-warn);
  border-radius: 4px;
  background: var(--salon-paper);

  &.good {
    border-color: var(--salon-good);
  }
}

.stub {
  overflow: clip;
  border-radius: 4px;
  background: var(--salon-paper);
  text-align: center;
  overflow-wrap: anywhere;

  & > div {
    position: relative;
    padding: 16px;
  }

  /* The tear line, with a notch at each end. */
  & > div + div {
    border-top: 1px dashed var(--salon-edge);

    &::before,
    &::after {
      position: absolute;
      top: -10px;
      width: 20px;
      height: 20px;
      border-radius: 50%;
      background: var(--salon-ground);
      content: "";
    }

    &::before {
      left: -10px;
    }

    &::after {
      right: -10px;
    }
  }

  &:is([data-standing="next"], [data-standing="called"]) :is(h2, .stub-number) {
    color: var(--salon-accent);
  }
}

.stub-number {
  font: 700 5.5rem / 1 var(--mono);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 8px 16px;

  & strong {
    display: block;
    font: 700 1.75rem var(--mono);
  }
}
