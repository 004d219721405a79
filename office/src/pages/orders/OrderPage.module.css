.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-md);
}

@media (width >= 62em) {
  .columns {
    grid-template-rows: auto 1fr;
    grid-template-columns: minmax(0, 1fr) max(320px, 37%);
  }

  .mainColumn {
    grid-row: 1 / -1;
  }
}
