.check {
  display: grid;
  align-content: start;
  gap: 16px;
  max-width: 720px;
  padding-block: 16px 48px;
}
.check .field {
  margin-top: 8px;
}
.check :is(code, .timestamp) {
  white-space: nowrap;
}
.field-row {
  display: flex;
  gap: 8px;
}
.field-row input {
  text-overflow: ellipsis;
}
.text-link {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  min-height: var(--touch-target);
  margin-left: -6px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
.text-link:is(:hover, :active) {
  text-decoration: underline;
}

.file-picker {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 36px 16px;
  border: 1.5px dashed var(--primary);
  border-radius: var(--radius);
  background: var(--background);
  color: var(--primary);
  text-align: center;
  text-wrap: balance;
}
.file-picker:is(:hover, :focus-within) {
  border-style: solid;
  background: var(--input);
}
.file-picker .icon {
  width: 36px;
  height: 36px;
  margin-bottom: 4px;
}

/* The transparent input covers the label, so that it also receives dropped files. */
.file-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.file-picker input:enabled ~ .busy-text,
.file-picker input:disabled ~ .idle-text {
  display: none;
}

.result {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 8px 12px;
  padding: 16px;
  border: 1px solid;
  border-radius: var(--radius);
}
.result h2 {
  color: inherit;
  font-size: 1.125rem;
}
.result p {
  grid-column: 1 / -1;
  color: var(--body);
}
.result img {
  width: 56px;
  height: 56px;
  border-radius: 8px;
  object-fit: cover;
}
.result-match {
  background: #eff8f1;
  color: var(--success);
}
.result-mismatch {
  background: #fdf5e6;
  color: var(--warning);
}

@media (min-width: 520px) {
  .result {
    row-gap: 4px;
  }
  .result p {
    grid-column: 2;
  }
  .result img {
    grid-row: span 2;
  }
}
