@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/nunito-bold.woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/nunito-black.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f0f2f8;
  --surface: #ffffff;
  --border: #e2e6f0;
  --text: #111827;
  --text-secondary: #4b5563;
  --primary-container: #dbeafe;
  --on-primary-container: #2a55c4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1117;
    --surface: #1a1d2b;
    --border: #2a2e42;
    --text: #e8ecf4;
    --text-secondary: #9ca3af;
    --primary-container: #1c2e6b;
    --on-primary-container: #93b4ff;
  }
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 700 1rem/1.4 Nunito, system-ui, sans-serif;
}

main {
  display: grid;
  gap: 12px;
  max-width: 420px;
  padding: 16px;
}

h1,
h2 {
  margin: 0 0 4px;
  font-weight: 900;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.0625rem;
}

p {
  margin: 0;
  color: var(--text-secondary);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.hero {
  padding: 32px 16px;
  border-color: #3b6fe840;
  background: var(--primary-container);
  text-align: center;
}

.hero img {
  margin-bottom: 8px;
}

.hero p {
  color: var(--on-primary-container);
}

.button {
  margin-bottom: 4px;
  padding: 16px;
  border-radius: 16px;
  background: #3b6fe8;
  box-shadow: 0 4px #2a52b8;
  color: #ffffff;
  font-size: 1.125rem;
  font-weight: 900;
  text-align: center;
  text-decoration: none;
}

.button:active {
  box-shadow: none;
  transform: translateY(4px);
}
