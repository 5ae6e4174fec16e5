.scroller {
  height: max(22rem, calc(100dvh - 17.5rem));
  overflow: auto;
  scroll-padding: 3rem 0 0 3.5rem;
  border: 1px solid var(--line);
  isolation: isolate;
}

.canvas {
  --head: 2.5rem;

  position: relative;
  min-width: 100%;
}

.hours {
  position: sticky;
  left: 0;
  z-index: 4;
  width: 56px;
  font-size: var(--mantine-font-size-xs);
  color: var(--muted);
  text-align: center;
  background: var(--band);
}

.hours::before {
  position: sticky;
  top: 0;
  display: block;
  height: var(--head);
  content: '';
  background: var(--band);
}

.hour {
  height: var(--hour);
  border-top: 1px solid var(--line);
}

.column {
  position: absolute;
  inset-block: 0;
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--line);
}

.room {
  position: sticky;
  top: 0;
  z-index: 3;
  flex: none;
  height: var(--head);
  padding: 0 0.5rem;
  overflow: hidden;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: var(--head);
  text-overflow: ellipsis;
  white-space: nowrap;
  background: var(--band);
}

.track {
  position: relative;
  flex: 1;
  overflow: clip;
  background: linear-gradient(var(--line) 1px, transparent 1px) 0 0 / 100% var(--hour);
}

.block {
  position: absolute;
  display: flex;
  flex-direction: column;
  min-height: 24px;
  padding: 0.2rem 0.5rem;
  overflow: hidden;
  font: inherit;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.25;
  color: var(--ink);
  text-align: start;
  cursor: grab;
  user-select: none;
  background: var(--tint);
  border: 0;
  border-left: 3px solid var(--accent);
  outline-offset: -2px;
}

.block[data-clash] {
  background: var(--danger-tint);
  border-color: var(--danger);
}

.block[data-cancelled] {
  background: var(--band);
  border-color: var(--outline);
}

.block[data-cancelled] b {
  text-decoration: line-through;
}

.block[data-moving] {
  cursor: grabbing;
  opacity: 0.45;
}

.block b {
  font-weight: 600;
}

.ghost {
  inset-inline: 2px;
  z-index: 2;
  color: #fff;
  pointer-events: none;
  background: var(--mantine-primary-color-filled);
}
