.counter {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 100dvh;
  padding: 16px;

  & > header {
    display: flex;
    align-items: center;
    gap: 16px;

    & > :last-child {
      flex: none;
    }
  }

  & > footer {
    position: sticky;
    bottom: 16px;
    display: grid;
    gap: 8px;
    margin-top: auto;

    & p {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 16px;
      padding: 12px 16px;
      border: 2px solid var(--salon-warn);
      border-radius: 4px;
      background: var(--salon-paper);
      font-weight: 700;
    }
  }
}

html {
  /* A button that takes the focus must not stay behind a callout. */
  scroll-padding-bottom: 10rem;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0 1.5ch;
  margin-left: auto;
  font: 700 1.375rem var(--mono);
  white-space: nowrap;
}

.chairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13.5rem, 100%), 1fr));
  gap: 12px;
}

.chair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--salon-rule);
  border-radius: 4px;
  background: var(--salon-paper);

  & > :is(header, p, .chair-next) {
    grid-column: 1 / -1;
  }

  & > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 1.5rem;
    color: var(--salon-inkSoft);
    font-size: 0.9375rem;
  }

  & > button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 4px;
    padding: 0 4px;
    font-size: 0.9375rem;
  }

  & > .chair-next {
    flex-direction: column;
    gap: 0;
    min-height: 7.5rem;
    margin-bottom: 4px;
    font-size: 2.5rem;
    font-weight: 800;
    line-height: 1.2;
  }
}

.chair-next small {
  font-size: 1.0625rem;
  font-weight: 600;
}

.chair-number {
  display: grid;
  height: 4.5rem;
  place-items: center;
  font: 700 4rem / 1 var(--mono);

  & small {
    color: var(--salon-inkSoft);
    font:
      700 1.375rem system-ui,
      sans-serif;
  }
}

.chair-choice {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  & button {
    min-height: 5rem;
    font-size: 1.375rem;
  }
}

.tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  font-size: 0.9375rem;

  & .tools {
    margin-right: auto;
  }

  & > label {
    display: flex;
    align-items: center;
    gap: 8px;
  }
}

.lists {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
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
  gap: 4px 12px;
  min-height: 64px;
  padding: 8px 12px;

  & + & {
    border-top: 1px dashed var(--salon-rule);
  }

  &[data-state="called"] {
    background: var(--salon-accentWash);
  }

  &:is(
    .empty,
    [data-state="expected"],
    [data-state="done"],
    [data-state="missed"],
    [data-state="cancelled"]
  ) {
    color: var(--salon-inkSoft);
  }

  &.booking {
    min-height: 44px;

    & strong {
      font: 700 1.375rem var(--mono);
    }
  }

  & button {
    color: var(--salon-ink);
  }

  & .quiet {
    display: grid;
    place-content: center;
    justify-items: center;
    padding: 0;
    color: var(--salon-inkSoft);
    font-size: 0.8125rem;
  }
}

.row-number {
  min-width: 2ch;
  font: 700 1.75rem / 1 var(--mono);
  text-align: right;
}

.row-status {
  flex: 1 1 4rem;
  font-size: 0.9375rem;

  & small {
    display: block;
    color: var(--salon-inkSoft);
    font-size: 0.8125rem;
  }

  & svg {
    margin-right: 4px;
    vertical-align: -2px;
  }
}

.row-buttons {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
}

.prize {
  font-size: 1.75rem;
  overflow-wrap: anywhere;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;

  & input {
    flex: none;
    width: 24px;
    min-width: 0;
    margin: 0;
    accent-color: var(--salon-accent);
  }
}

@media (width < 56em) {
  .lists {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 34em) {
  .counter > header {
    gap: 8px;

    & img {
      display: none;
    }
  }

  .summary {
    flex-direction: column;
    align-items: end;
    font-size: 0.9375rem;
  }

  .chair > .chair-next {
    min-height: 11rem;
  }

  /* A stylist's phone has the line straight under the chair. */
  .counter > :is(.tools, footer) {
    order: 1;
  }
}
