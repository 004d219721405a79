.panel {
  height: clamp(440px, 100dvh - 210px, 860px);
}

.history {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  min-height: 0;
  border-bottom: 1px solid var(--seamlane-divider);
  background: var(--seamlane-page);
}

/* A reversed column starts at its end, follows new messages there, and stays put when older ones load. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}

.row {
  display: flex;
  flex-direction: column;
}

.row .systemLine {
  align-self: center;
  max-width: 80%;
  margin-block: 6px;
  padding: 5px 12px;
  border-radius: 12px;
  background: var(--seamlane-raised);
  overflow-wrap: anywhere;
  text-align: center;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  padding: 3px var(--mantine-spacing-md);
}

.message[data-outgoing] {
  align-items: flex-end;
}

.message[data-starts-group] {
  padding-top: 10px;
}

.message[data-highlighted] {
  background: var(--mantine-color-primary-light);
}

.bubble {
  max-width: min(80%, 520px);
  padding: 8px 14px;
  border: 1px solid var(--seamlane-card-border);
  border-radius: 6px 16px 16px;
  background: var(--mantine-color-body);
}

.message[data-urgent] .bubble {
  border-color: var(--mantine-color-danger-text);
}

.message[data-outgoing] .bubble {
  border-color: transparent;
  border-radius: 16px 6px 16px 16px;
  background: var(--mantine-color-primary-filled);
  color: var(--mantine-color-white);
}

@media (hover: hover) {
  .message:not(:hover, :focus-within) .copyButton {
    opacity: 0;
  }
}

.searchResult {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border-top: 1px solid var(--seamlane-divider);
}

.searchResult:hover {
  background: var(--seamlane-raised);
}
