/* The colour variables come from the app's theme; see shared/layout.ts. */

@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('/fonts/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Figtree_600SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('/fonts/800ExtraBold/Figtree_800ExtraBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Figtree,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}
h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
b {
  font-size: 1rem;
  font-weight: 600;
}
small {
  display: block;
  color: var(--secondaryText);
  font-size: 0.8125rem;
}
a {
  color: var(--primary);
  font-weight: 600;
}
ul {
  list-style: none;
}

nav,
footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 0;
}
nav a,
footer a {
  flex: none;
  line-height: 44px;
  text-decoration: none;
}
.logo {
  font-size: 1.5rem;
  font-weight: 800;
}

header {
  overflow: hidden;
  border-radius: 24px;
  background: var(--brand);
  color: var(--onBrand);
}
header img {
  display: block;
  width: 100%;
  aspect-ratio: 2.3;
  object-fit: cover;
  object-position: 50% 70%;
}
header > div {
  display: grid;
  gap: 8px;
  padding: 20px;
}
header p,
header a {
  color: var(--onBrandMuted);
}

main {
  display: grid;
  gap: 12px;
  padding: 12px 0;
}
main > h2 {
  margin-top: 8px;
}
