.kiosk {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-height: 100dvh;
  padding: clamp(16px, 3vw, 32px);

  & > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;

    & > :first-child {
      margin-right: auto;
    }

    & label {
      display: flex;
      align-items: center;
      gap: 8px;
    }
  }
}

.kiosk-body {
  display: flex;
  flex: 1;
  gap: 24px;

  & > :first-child {
    flex: 1;
    min-width: 0;
    text-align: center;
  }

  & legend {
    margin: 0 auto 4px;
  }

  & .buttons {
    flex-wrap: wrap;
  }

  & .buttons button {
    min-width: 7rem;
    min-height: 4.5rem;
    padding: 0 4px;
    font-size: clamp(0.9375rem, 2.2vw, 1.375rem);
  }

  & .danger {
    min-height: 1.4em;
  }
}

.kiosk-wait {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 0 1em;
  min-height: 1.2em;
  font: 700 clamp(1.375rem, 4.4vw, 4rem) / 1.2 var(--mono);
}

.kiosk-main {
  display: grid;
  flex: 1;
  gap: 0.4em;
  min-height: 9rem;
  place-content: center;
  font-size: clamp(2rem, 6vw, 6rem);
  font-weight: 800;
  line-height: 1.2;
  word-break: auto-phrase;

  & small {
    font-size: 0.55em;
    font-weight: 400;
  }
}

.prices {
  display: grid;
  flex: 0 0 17rem;
  align-self: start;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--salon-rule);
  border-radius: 4px;
  background: var(--salon-paper);
  overflow-wrap: anywhere;

  & :is(dl, dd) {
    margin: 0;
  }

  & dl div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    padding: 8px 0;
    border-bottom: 1px dashed var(--salon-rule);
  }

  & dd {
    flex: none;
    font: 700 1.375rem var(--mono);
  }

  & p {
    color: var(--salon-inkSoft);
    font-size: 0.9375rem;
  }
}

@media (orientation: portrait) {
  .kiosk-body {
    flex-direction: column;
  }

  .prices {
    flex: none;
    align-self: stretch;
  }
}
