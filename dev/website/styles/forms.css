input,
button {
  color: inherit;
  font: inherit;
}
label {
  font-weight: 600;
}

.field {
  display: grid;
  gap: 4px;
}
.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: none;
  font-size: 1rem;
  scroll-margin: 80px;
}
.field input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}
.field input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field input[aria-invalid] + small {
  color: var(--error);
  font-weight: 600;
}

.options {
  display: flex;
  gap: 8px;
}
.options label {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  border-radius: 14px;
  background: var(--background);
  accent-color: var(--primary);
  cursor: pointer;
}
.options label:has(:checked) {
  background: var(--primaryContainer);
  color: var(--primary);
}
form:has([value='perKm']:checked) [for='amountCents']::after {
  content: ' for each km';
}
/* Only a per-km pledge has a limit. */
form:has([value='fixed']:checked) .field:has(#capCents) {
  display: none;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.tonal {
  background: var(--primaryContainer);
  color: var(--primary);
}
/* The negative margin keeps a 44-pixel target within the height of one text line. */
.link {
  display: block;
  min-height: 44px;
  margin: -13px 0 -13px auto;
  border: 0;
  background: none;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: underline;
  cursor: pointer;
}
a:active,
button:active {
  opacity: 0.7;
}
