.reasons {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  padding-left: 32px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  /* Skips the layout of the suppliers that are scrolled out of view. */
  content-visibility: auto;
  contain-intrinsic-height: auto 39px;
}

.reason svg {
  margin-right: 3px;
  vertical-align: text-bottom;
}
