@font-face {
  font-family: Metropolis-Regular;
  src: url('/fonts/Metropolis-Regular.otf');
}
@font-face {
  font-family: Metropolis-Medium;
  src: url('/fonts/Metropolis-Medium.otf');
}
@font-face {
  font-family: Metropolis-SemiBold;
  src: url('/fonts/Metropolis-SemiBold.otf');
}
@font-face {
  font-family: Metropolis-Bold;
  src: url('/fonts/Metropolis-Bold.otf');
}

body {
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

#app {
  display: flex;
  flex: 1;
  overflow: hidden;
}

/* Above the app's dialogs, so that a store outcome can change while the paywall is open. */
.control-bar {
  align-items: center;
  background: #24242b;
  color: #fff;
  color-scheme: dark;
  display: flex;
  flex: none;
  font:
    12px system-ui,
    sans-serif;
  gap: 8px;
  overflow-x: auto;
  padding: 4px 8px;
  white-space: nowrap;
  z-index: 10000;
}

.control-bar.collapsed {
  background: none;
  left: 0;
  opacity: 0.5;
  padding: 0;
  position: fixed;
  top: 0;
}

.control-bar label {
  align-items: center;
  display: flex;
  gap: 2px;
}

.control-bar :is(button, input, select) {
  font: inherit;
}

.control-bar input[type='number'] {
  width: 48px;
}

/* Below the app, so that it covers no control, and above the backdrop of the app's dialogs. */
.projector {
  background: #000;
  border: 12px solid #24242b;
  color: #fff;
  display: flex;
  flex-direction: column;
  font-family: system-ui, sans-serif;
  height: 540px;
  margin: 0 auto;
  overflow: hidden;
  position: relative;
  resize: both;
  text-align: center;
  width: 960px;
  z-index: 10000;
}

.date-picker {
  font:
    18px system-ui,
    sans-serif;
  padding: 12px;
}
