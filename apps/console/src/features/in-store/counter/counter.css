.counter {
  display: grid;
  grid-template: auto auto 1fr auto / minmax(0, 6fr) minmax(0, 5fr);
  gap: 16px;
  min-height: 100dvh;
  padding: 16px;

  & > :is(header, fieldset, footer) {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px;
  }

  /* Messages come and go at the bottom, where they move no button from under a finger. */
  & > footer {
    position: sticky;
    bottom: 16px;

    & p {
      flex: 100%;
      padding: 12px 16px;
      border: 2px solid var(--salon-warn);
      border-radius: 4px;
      background: var(--salon-paper);
      font-weight: 700;
    }
  }
}

.summary {
  margin-left: auto;
  font: 700 1.375rem var(--mono);
}

.tools {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  & label {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-right: auto;
  }
}

.rows {
  border: 1px solid var(--salon-rule);
  border-radius: 4px;
  background: var(--salon-paper);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  min-height: 76px;
  padding: 8px 12px;

  & + & {
    border-top: 1px dashed var(--salon-rule);
  }

  &[data-state="called"] {
    background: var(--salon-accentWash);
  }

  &:is(.empty, [data-state="done"], [data-state="missed"], [data-state="cancelled"]) {
    min-height: 64px;
    color: var(--salon-inkSoft);
  }
}

.row-number {
  min-width: 2ch;
  font: 700 2.5rem / 1 var(--mono);
  text-align: right;
}

.row-status {
  flex: 1 1 5rem;
  font-size: 0.9375rem;

  & small {
    display: block;
    color: var(--salon-inkSoft);
    font-size: 0.8125rem;
  }
}

.row-buttons {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;

  & .quiet {
    display: grid;
    place-content: center;
    justify-items: center;
    padding: 0 4px;
    font-size: 0.8125rem;
  }
}

.next-step {
  min-width: 7.5rem;
  min-height: 60px;
  font-size: 1.375rem;

  &:not(.primary) {
    border: 2px solid var(--salon-ink);
  }
}

@media (width < 56em) {
  .counter {
    grid-template: auto auto auto 1fr auto / minmax(0, 1fr);

    /* Finishing a cut must not take a scroll past a long line. */
    & > div:first-of-type {
      order: 1;
    }

    & > footer {
      order: 2;
    }
  }
}
