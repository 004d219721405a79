/* A long name or address wraps instead of widening the page. */
body {
  overflow-wrap: anywhere;
}

/* A table with automatic layout would otherwise break its numbers to fit. */
table {
  overflow-wrap: normal;
}
