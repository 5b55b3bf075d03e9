import { html } from './html.js';

/** The pages load no font, script or image, so a visit contacts no other host. */
export const pageStyle = html`<style>
  :root {
    --background: #ffffff;
    --card: #f1f4f3;
    --foreground: #1e2021;
    --muted: #6b6b6b;
    --primary: #4f6b61;
    --accent: #c2461f;
    --destructive: #c62828;
    color-scheme: light dark;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #1e2021;
      --card: #2d2f2f;
      --foreground: #fafafa;
      --muted: #a9b2af;
      --primary: #9db8ae;
      --accent: #f08a63;
      --destructive: #ff7a70;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 42rem;
    margin: 0 auto;
    padding: 1.5rem 1rem 3rem;
    background: var(--background);
    color: var(--foreground);
    font:
      1rem/1.6 Montserrat,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    font-size: 1.5rem;
    font-weight: 700;
  }
  header span,
  a,
  li::marker {
    color: var(--primary);
  }
  h1 {
    margin: 1.5rem 0 0;
    color: var(--accent);
    line-height: 1.3;
  }
  h2 {
    margin: 2rem 0 0.5rem;
    font-size: 1.125rem;
  }
  ul {
    padding-left: 1.25rem;
  }
  li {
    margin: 0.375rem 0;
  }
  small {
    color: var(--muted);
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 0 1.25rem;
    margin-top: 3rem;
  }
  nav a {
    padding: 0.625rem 0;
  }
  .card {
    margin: 1.25rem 0;
    padding: 1.25rem;
    border-radius: 20px;
    background: var(--card);
  }
  form {
    display: grid;
    gap: 0.75rem;
  }
  form p {
    margin: 0;
  }
  label,
  button {
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 52px;
    padding: 0 1.25rem;
    border-radius: 26px;
    font-size: 1rem;
  }
  input {
    border: 1px solid var(--muted);
    background: var(--background);
    color: inherit;
  }
  button {
    border: 0;
    background: var(--primary);
    color: var(--background);
    cursor: pointer;
  }
  button.destructive {
    background: var(--destructive);
  }
  [role='alert'] {
    color: var(--destructive);
  }
</style>`;
