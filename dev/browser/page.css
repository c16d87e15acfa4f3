html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  flex-direction: column;
}

.notice {
  margin: auto;
  color: #9ca3af;
  font: 14px Geist-Regular;
}
