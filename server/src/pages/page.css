:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #fff;
  --border: #e5e7eb;
  --outline: #6b7280;
  --text: #111827;
  --secondary: #4b5563;
  --accent: #047857;
  --on-accent: #fff;
  --warning: #b45309;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --border: #334155;
    --outline: #94a3b8;
    --text: #f8fafc;
    --secondary: #cbd5e1;
    --accent: #10b981;
    --on-accent: #0f172a;
    --warning: #f59e0b;
    --danger: #f87171;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.card,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  max-width: 560px;
  margin: auto;
  padding: 24px 16px 48px;
}
h1 {
  font-size: 30px;
  line-height: 1.15;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  font-weight: 800;
}
a {
  color: var(--accent);
  font-weight: 700;
}
.brand {
  color: var(--accent);
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
  font-size: 13px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.row {
  display: flex;
  gap: 8px;
}
.row > * {
  flex: 1;
}
.ends {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
  font-size: 14px;
}
.hero {
  --accent: #d1fae5;
  --secondary: #fff;
  margin: -17px -17px 4px;
  padding: 16px;
  border-radius: 16px 16px 0 0;
  background: linear-gradient(#047857, #064e3b) #047857;
  color: #fff;
}
.hero h2 {
  font-size: 24px;
  line-height: 1.3;
}
.overline {
  color: var(--accent);
  font-weight: 800;
}
.lines {
  white-space: pre-line;
}
/* A link in a line of text that a thumb can hit. */
.roomy {
  margin: -6px;
  padding: 14px 6px;
}
:target {
  scroll-margin-top: 30vh;
}
progress {
  appearance: none;
  width: 100%;
  height: 8px;
  margin-bottom: -6px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--accent);
}
::-moz-progress-bar {
  background: var(--accent);
}
.secondary {
  color: var(--secondary);
}
.warning {
  color: var(--warning);
  font-weight: 700;
}
.danger {
  color: var(--danger);
  font-weight: 700;
}
label {
  font-weight: 700;
}
footer {
  margin-top: 12px;
  font-size: 14px;
}
.button,
input,
select {
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
.button {
  display: block;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary,
.button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.button.destructive,
.button[aria-pressed='true'][value='notGoing'] {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--on-accent);
}
.button:active {
  opacity: 0.7;
}
