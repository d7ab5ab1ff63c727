export const style = `
:root {
  color-scheme: light dark;
  --page: #f4f4f5; --card: #ffffff; --outline: #18181b24; --field-outline: #71717a;
  --text: #18181b; --secondary: #52525b; --accent: #84cc16; --on-accent: #0f172a;
  --accent-text: #4d7c0f; --failure: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #08080d; --card: #ffffff0d; --outline: #ffffff14;
    --text: #f3f4f6; --secondary: #a1a1aa; --accent: #a8cf3a; --on-accent: #0a140a;
    --accent-text: #a8cf3a; --failure: #ef4444;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.4 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
main { width: 100%; max-width: 400px; }
.brand { color: var(--accent-text); font-weight: 700; }
h1 { font-size: 1.625rem; margin-block: 4px; }
.intro { color: var(--secondary); }
form, .card {
  display: grid; gap: 6px; margin-top: 20px; padding: 16px;
  background: var(--card); border: 1px solid var(--outline); border-radius: 16px;
}
label { font-size: 0.875rem; font-weight: 600; }
input, button, a { width: 100%; min-height: 48px; border-radius: 12px; font: inherit; }
input {
  margin-bottom: 10px; padding-inline: 12px; border: 1px solid var(--field-outline);
  background: transparent; color: inherit;
}
button, a {
  border: 0; background: var(--accent); color: var(--on-accent);
  font-weight: 700; cursor: pointer;
}
button { margin-top: 4px; }
a { display: grid; place-items: center; padding: 8px 12px; text-align: center; text-decoration: none; }
summary { margin-top: 8px; padding: 12px 4px; color: var(--secondary); cursor: pointer; }
form .intro { margin-bottom: 10px; }
details form { margin-top: 0; }
button:active, a:active, summary:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }
#problem { margin-bottom: 6px; color: var(--failure); font-size: 0.875rem; }
`;
