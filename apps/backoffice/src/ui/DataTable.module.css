.table {
  max-height: max(20rem, var(--table-height));
  overflow: auto;
  font-size: var(--mantine-font-size-sm);
  border-bottom: 1px solid var(--line);
}

.head {
  position: sticky;
  top: 0;
  z-index: 1;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  color: var(--muted);
}

.body {
  position: relative;
}

.row {
  display: grid;
  grid-template-columns: var(--columns);
  column-gap: 1rem;
  align-items: center;
  width: 100%;
  min-width: min-content;
  min-height: 2.8125rem;
  padding: 0 0.75rem;
}

.head .row {
  min-height: 2.25rem;
  background: var(--band);
}

.body .row {
  position: absolute;
  top: 0;
  border-top: 1px solid var(--line);
}

.body .row:has(.opener):hover {
  background: var(--band);
}

.cell {
  overflow-wrap: anywhere;
}

.opener {
  padding: 0.375rem 0;
  font: inherit;
  font-weight: 600;
  color: var(--accent);
  text-align: start;
}

/* The whole row answers a click, while readers and the keyboard meet one button. */
.opener::after {
  position: absolute;
  inset: 0;
  content: '';
}
