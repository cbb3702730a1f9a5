aside {
  color: #dce7e6;
  color-scheme: dark;
  accent-color: #63cfc6;
  font:
    14px/20px system-ui,
    sans-serif;
}

.tag {
  position: fixed;
  top: 0;
  right: 0;
  z-index: 2;
  padding: 0 6px;
  border: 0;
  border-radius: 0 0 0 8px;
  background: #24393d;
  color: #fff;
  font:
    600 10px/14px system-ui,
    sans-serif;
}

.panel {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: none;
  box-sizing: border-box;
  padding: 20px;
  overflow-y: auto;
  background: #24393d;
}

.tag[aria-expanded='true'] + .panel {
  display: block;
}

.panel h1 {
  margin: 0;
  color: #fff;
  font-size: 18px;
}

.panel fieldset {
  min-width: 0;
  margin: 16px 0;
  padding: 0;
  border: 0;
}

.panel fieldset:disabled {
  opacity: 0.5;
}

.panel legend {
  padding: 0 0 6px;
  color: #fff;
  font-weight: 700;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.panel button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: #3a5358;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #63cfc6;
  color: #06211f;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.wallpaper {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 16px 22px;
  margin-top: 8px;
  padding: 16px 0;
  border-radius: 24px;
  background: #5f8490;
  font-family: -apple-system, BlinkMacSystemFont, Arial, sans-serif;
  line-height: 1.2;
}

.wallpaper.dark {
  background: #05090a;
}

.wallpaper figure {
  flex: none;
  margin: 0;
  cursor: pointer;
}

.wallpaper [class*='system'] > div {
  border-radius: 22px;
}

/* The margins that iOS adds, unless app.config.ts turns them off. */
.wallpaper [class*='system']:not(.StateMap) > div {
  padding: 16px !important;
}

.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: pre;
}

.many-lines {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
}

@media (min-width: 860px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #24393d;
  }

  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: hidden;
    border-radius: 36px;
    box-shadow: 0 0 0 8px #0a1112;
  }

  .tag {
    pointer-events: none;
  }

  .panel {
    position: static;
    display: block;
    width: 400px;
    max-height: 100vh;
  }
}
