html {
  height: 100%;
  background: #cbd5e1;
}
/* Containment keeps the app's sheets inside the phone. */
body {
  display: flex;
  flex-direction: column-reverse;
  height: 100%;
  margin: 0;
  contain: layout;
}
#app {
  display: flex;
  height: 100%;
  overflow: hidden;
  border-radius: inherit;
}
#phone {
  color: #111827;
  font: 14px/1.4 Inter-Medium;
}
#phone h2 {
  margin: 0;
  font: 16px Inter-ExtraBold;
}
#phone button,
#phone select {
  min-height: 36px;
  font: inherit;
}
.system-sheet {
  position: fixed;
  inset: auto 8px 8px;
  z-index: 10000;
  display: grid;
  gap: 12px;
  max-height: 80%;
  overflow: auto;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 4px 32px #0008;
}
.system-sheet pre,
.system-sheet a {
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-sheet img {
  max-width: 100%;
  max-height: 380px;
  justify-self: center;
}
.banners:not(:empty) {
  display: grid;
  gap: 8px;
  max-height: 25vh;
  overflow: auto;
  padding: 8px;
}
.banners > div {
  display: flex;
  border-radius: 16px;
  background: #fff;
}
.banners button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
}
.notification {
  flex: 1;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.notification strong {
  display: block;
  font: 14px/1.4 Inter-Bold;
}
#scheduled {
  width: 100%;
}
.switches {
  display: none;
}

@media (min-width: 960px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 24px;
    box-shadow: 0 0 0 8px #0f172a;
  }
  .switches {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 12px;
    width: 220px;
    max-height: calc(100% - 32px);
    overflow: auto;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }
  .switches label {
    display: grid;
  }
  .switches img {
    width: 64px;
    margin: 4px 4px 0 0;
  }
}
