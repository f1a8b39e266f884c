.kiosk {
  display: grid;
  grid-template-rows: auto auto 1fr minmax(1.5em, auto);
  gap: 24px;
  min-height: 100dvh;
  padding: 32px;
  text-align: center;

  & header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
}

.kiosk-wait {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 0 1em;
  min-height: 1.2em;
  font: 700 clamp(1.75rem, 6vw, 4rem) / 1.2 var(--mono);
}

.kiosk-main {
  display: grid;
  place-content: center;
  font-size: clamp(2.5rem, 8vw, 6rem);
  font-weight: 800;

  & small {
    font-size: 0.4em;
    font-weight: 400;
  }
}
