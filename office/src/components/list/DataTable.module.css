/* The rows run to the edges of the surrounding card. */
.container {
  container-type: inline-size;
  margin-inline: calc(-1 * var(--card-padding));
}

.table {
  overflow-wrap: anywhere;
}

.table th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.table tbody tr {
  position: relative;
}

.table td:first-child a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.table tr:has(td:first-child a):hover {
  background: var(--seamlane-page);
}

/* Other controls stay above the link that covers the row. */
.table td :is(button, label),
.table td:not(:first-child) a {
  position: relative;
  z-index: 1;
}

.actions {
  align-self: end;
  text-align: right;
}

@container (width < 1000px) {
  .table [data-optional] {
    display: none;
  }
}

@container (width >= 680px) {
  .table [data-align='right'] {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  .table tr > :first-child {
    padding-left: var(--mantine-spacing-lg);
  }

  .table tr > :last-child {
    padding-right: var(--mantine-spacing-lg);
  }
}

@container (width < 680px) {
  .table,
  .table :is(thead, tbody) {
    display: block;
  }

  .table tr {
    gap: var(--mantine-spacing-xs);
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  }

  .table :is(th, td) {
    padding: 0;
  }

  .table thead tr {
    display: flex;
    justify-content: space-between;
  }

  .table th {
    max-width: max-content;
  }

  .table tbody tr {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  /* Of the header, only the sort buttons and the checkbox remain. */
  .table :is(thead, th):not(:has(button, input)),
  .table td:empty {
    display: none;
  }

  .table td:first-child {
    grid-column: 1 / -1;
  }

  .table td[data-label]:not(:first-child)::before {
    display: block;
    margin-bottom: 2px;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    content: attr(data-label);
  }

  .actions {
    grid-column: 2;
  }
}
