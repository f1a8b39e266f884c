/* What Mantine takes from its grey scales, redirected to the palette. `html:root` outranks its per-scheme rules. */

body {
  background: var(--salon-ground);
}

html:lang(ja) {
  word-break: auto-phrase;
}

html:root .mantine-Paper-root {
  --paper-border-color: var(--salon-rule);
}

html:root .mantine-Input-wrapper[data-variant="default"]:not([data-error]) {
  --input-bd: var(--salon-edge);
  --input-bg: var(--salon-paper);
}

html:root :is(.mantine-Popover-dropdown, .mantine-Menu-dropdown, .mantine-Notification-root) {
  background: var(--salon-paper);
  border: 1px solid var(--salon-edge);
}

html:root .mantine-Notification-description {
  color: var(--salon-ink);
}

/* A toast never takes a tap that was meant for what lies under it. */
html:root :is(.mantine-Notifications-root, .mantine-Notification-root) {
  pointer-events: none;
}

html:root .mantine-Notification-closeButton {
  pointer-events: auto;
}

html:root .mantine-Pagination-control[data-active] {
  color: var(--salon-onAccent);
}

html:root :is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--salon-edge);
}

/* A field that takes the focus scrolls clear of the dialog's fixed header, with its label. */
html:root .mantine-Modal-content {
  scroll-padding-top: 7rem;
}

html:root .mantine-Modal-title {
  min-width: 0;
  overflow-wrap: anywhere;
  font-size: var(--mantine-font-size-lg);
  font-weight: 800;
}

html:root .mantine-Table-table {
  --table-border-color: var(--salon-rule);
  --table-hover-color: var(--salon-ground);
}

html:root .mantine-Table-tbody .mantine-Table-tr[data-with-row-border]:not(:last-of-type) {
  border-bottom-style: dashed;
}

html:root .mantine-Table-thead .mantine-Table-th,
.section-label {
  color: var(--salon-inkSoft);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

/* On a tablet, whatever can be tapped fits a thumb. */
@media (pointer: coarse) {
  html:root
    :is(
      .mantine-Button-root,
      .mantine-ActionIcon-root,
      .mantine-CloseButton-root,
      .mantine-Pagination-control,
      .mantine-Input-input,
      .mantine-Tabs-tab,
      [role="option"]
    ) {
    min-width: 44px;
    min-height: 44px;
  }
}

.menu {
  overflow-y: auto;
}

.menu [aria-current="page"] {
  box-shadow: inset 3px 0 var(--salon-accent);
  font-weight: 700;
}

html:root .menu .mantine-NavLink-description {
  color: var(--salon-inkSoft);
  font-weight: 400;
  line-height: 1.1;
  opacity: 1;
}

/* A menu that has slid away takes no focus. */
@media (width < 62em) {
  .menu[data-open="false"] {
    visibility: hidden;
  }
}

.tear-line {
  border-top: 1px dashed var(--salon-edge);
}
