.preview {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 20px;
  overflow: auto;
  background: #dcdcd4;
  color: #17211b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid #17211b;
  border-radius: 32px;
  background: #f5f5f0;
}
.preview aside {
  box-sizing: border-box;
  width: 460px;
  max-height: calc(100vh - 40px);
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: #fff;
}
.preview h1 {
  margin: 0;
  font-size: 20px;
}
.preview h2 {
  margin: 16px 0 6px;
  font-size: 15px;
}
.preview p,
.preview dl {
  margin: 0;
}
.preview dd {
  margin: 0 0 4px;
  color: #5c665f;
  overflow-wrap: anywhere;
}
.preview a {
  color: #1f6b45;
}
.preview label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: 50%;
  padding: 3px 0;
  accent-color: #1f6b45;
}
.preview button {
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border: 0;
  border-radius: 8px;
  background: #e3f1e7;
  color: #1f6b45;
  font: inherit;
  cursor: pointer;
}
.preview .notification,
.preview .notification strong {
  display: block;
  width: 100%;
  text-align: left;
}
