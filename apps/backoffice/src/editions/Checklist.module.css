.line {
  max-width: 46rem;
  padding: 0;
  margin: 0;
  list-style: none;
}

.stop {
  position: relative;
  display: flex;
  gap: 1rem;
  align-items: center;
  min-height: 3.5rem;
}

.stop::before {
  position: absolute;
  inset: 0 auto 0 0.78rem;
  content: '';
  border-left: 3px solid var(--line);
}

.stop:first-child::before {
  top: 50%;
}

.stop:last-child::before {
  bottom: 50%;
}

.mark {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  color: var(--mantine-color-body);
  background: var(--mantine-color-body);
  border: 3px solid var(--outline);
  border-radius: 50%;
}

.mark[data-done] {
  background: var(--success);
  border-color: var(--success);
}
