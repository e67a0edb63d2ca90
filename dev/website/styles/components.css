.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.notice {
  padding: 16px;
  border-radius: 16px;
  background: var(--notice);
  color: var(--onNotice);
  font-weight: 600;
}

.list {
  gap: 0;
  padding-block: 4px;
}
.list li + li {
  border-top: 1px solid var(--divider);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}
.row-text {
  flex: 1;
}
.row-value {
  text-align: right;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--primaryContainer);
  color: var(--primary);
  font-weight: 800;
}
.avatar[data-rank='1'] {
  background: var(--accent);
  color: var(--onAccent);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
  padding: 10px;
  border-radius: 14px;
  background: var(--brandInset);
  font-size: 0.8125rem;
  text-align: center;
}
.figures li {
  flex: auto;
}
.figures b {
  display: block;
  font-size: 1.25rem;
  font-weight: 800;
}

.goal-bar {
  display: grid;
  height: 12px;
  margin-top: 8px;
  overflow: hidden;
  border-radius: 6px;
  background: var(--brandDark);
}
.goal-bar span {
  grid-area: 1 / 1;
  max-width: 100%;
}
.goal-bar .raised {
  background: var(--accent);
}
.goal-bar .pledged {
  background: repeating-linear-gradient(120deg, var(--accent) 0 4px, transparent 4px 8px);
}
