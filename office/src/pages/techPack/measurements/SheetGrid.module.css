.viewport {
  --point-column-width: min(220px, 32vw);

  max-height: 70vh;
  overflow: auto;
  border: 1px solid var(--seamlane-divider);
  border-radius: var(--mantine-radius-md);
  scroll-padding: 40px 0 0 var(--point-column-width);
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  min-width: 76px;
  padding: 0;
  border: solid var(--seamlane-divider);
  border-width: 0 1px 1px 0;
  background: var(--mantine-color-body);
  text-align: center;
}

.table thead {
  position: sticky;
  top: 0;
  z-index: 2;
}

.table thead :is(th, td) {
  background: var(--seamlane-raised);
}

.table tr > :first-child {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 30%;
  min-width: var(--point-column-width);
  font-weight: 600;
  text-align: left;
  text-indent: 10px;
}

.table tr > :last-child {
  width: 44px;
  min-width: 44px;
  border-right: 0;
}

.sizeHeading {
  position: relative;
}

.removeSize {
  position: absolute;
  top: 7px;
  right: 0;
}

@media (hover: hover) {
  .sizeHeading:not(:hover, :focus-within) .removeSize {
    opacity: 0;
  }
}

.input {
  /* A keystroke would otherwise lay out the whole table. */
  contain: strict;
  display: block;
  width: 100%;
  height: 38px;
  padding: 0;
  border: 0;
  background: transparent;
  color: inherit;
  font: inherit;
  text-align: inherit;
  text-indent: inherit;
  text-overflow: ellipsis;
}

.input:focus {
  outline: 2px solid var(--mantine-color-anchor);
  outline-offset: -2px;
}

.input[aria-invalid='true'] {
  background: var(--mantine-color-danger-light);
  box-shadow: inset 0 0 0 2px var(--mantine-color-error);
  color: var(--mantine-color-error);
}
