@font-face {
  font-family: NotoSans-Regular;
  src: url('/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('/fonts/NotoSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  position: relative;
  overflow: hidden;
}

/* A phone draws no scrollbar track, and the app's fields draw their own focus ring. */
* {
  scrollbar-width: none;
}

input:not([role='switch']),
textarea {
  outline: none;
}

/* Keep this width equal to FRAME_MEDIA_QUERY in PhoneFrame.tsx. */
@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    background: #d9ded9;
  }

  /* The transform makes the body the containing block of modals, which attach to it. */
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #0b120d,
      0 24px 64px #0b120d66;
    transform: translateZ(0);
  }

  #root,
  [aria-modal] {
    border-radius: 44px;
    overflow: hidden;
  }
}

.status-bar,
.home-indicator {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 16px 34px auto 40px;
  display: flex;
  justify-content: space-between;
  color: white;
  font: 15px/20px NotoSans-Bold;
}

.status-icons {
  display: flex;
  gap: 6px;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.airplane-switch {
  position: absolute;
  top: 48px;
  left: calc(100% + 24px);
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border-radius: 16px;
  background: white;
  color: #0b120d;
  font: 13px NotoSans-SemiBold;
  white-space: nowrap;
  accent-color: #1b6e33;
  cursor: pointer;
}

.system-notification {
  position: absolute;
  inset: 12px 12px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 14px 18px;
  border: 0;
  border-radius: 22px;
  background: #f0f2f0;
  box-shadow: 0 8px 32px #0b120d66;
  color: #0b120d;
  font: 14px NotoSans-Regular;
  text-align: left;
  cursor: pointer;
}
