.item {
  list-style: none;
}

.item + .item {
  border-top: 1px solid var(--seamlane-divider);
}

.link {
  display: block;
  padding: 10px 16px;
  color: inherit;
  text-decoration: none;
  scroll-margin-block: 80px;
}

.link:hover {
  background: var(--seamlane-page);
}

.link:focus-visible {
  border-radius: var(--mantine-radius-lg);
  outline: 2px solid var(--mantine-color-anchor);
  outline-offset: -3px;
}
