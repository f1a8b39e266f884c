@import "../../ui/plain.css";

/* All lie in one cell, so that the longest sets the height and nothing moves as they take turns. */
.notices {
  display: grid;
  padding: 0.6em 0.9em;
  border-radius: 4px;
  background: var(--salon-accentWash);
  font-weight: 700;
  overflow-wrap: anywhere;

  & p {
    grid-area: 1 / 1;
  }
}

dialog:has(.tickets) {
  width: fit-content;

  & .buttons {
    position: sticky;
    bottom: -24px;
    margin: -16px 0 -24px;
    padding: 16px 0 24px;
    background: var(--salon-paper);
  }
}

.tickets {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;

  & > :not(:only-child) {
    width: 17rem;
  }
}

.ticket {
  width: 23rem;
  max-width: 100%;
  text-align: center;

  & .store-heading {
    justify-content: center;
  }

  & hr {
    width: 100%;
    border: 0;
    border-top: 1px dashed var(--salon-edge);
  }

  & code {
    font: 0.8125rem var(--mono);
    overflow-wrap: anywhere;
  }
}

.ticket-number {
  font: 700 6rem / 1 var(--mono);
}

@page {
  margin: 0;
}

/* The ticket alone, in black, as wide as the roll. */
@media print {
  html,
  body,
  dialog,
  dialog::backdrop {
    background: #fff;
  }

  #root > main,
  dialog .buttons {
    display: none;
  }

  dialog:modal:has(.tickets) {
    position: static;
    overflow: visible;
    width: min(80mm, 100%);
    max-width: none;
    max-height: none;
    margin: 0;
    padding: 4mm;
    border: 0;
  }

  .tickets {
    display: block;
  }

  .tickets > .ticket {
    width: auto;

    &:not(:first-child) {
      break-before: page;
    }

    & :is(*, .store-heading p) {
      color: #000;
    }
  }
}
