.notice {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 0.75rem;
  align-items: center;
  padding: 0.625rem 1rem;
  font-size: var(--mantine-font-size-sm);
  background: var(--band);
  border-left: 3px solid var(--tone);
}

.rows {
  padding: 0;
  margin: 0;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  align-items: center;
  padding: 0.625rem 0;
  overflow-wrap: anywhere;
  border-top: 1px solid var(--line);
}

.station {
  display: flex;
  align-items: center;
  width: min(16rem, 100%);
  color: var(--accent);
}

.station::before,
.station::after {
  flex: 1;
  content: '';
  border-top: 3px solid var(--line);
}

.station svg {
  box-sizing: content-box;
  padding: 1rem;
  border: 3px solid;
  border-radius: 50%;
}

.drop {
  padding: 2.5rem 1rem;
  text-align: center;
  border: 2px dashed var(--outline);
}

.drop[data-accept] {
  border-color: var(--accent);
}
