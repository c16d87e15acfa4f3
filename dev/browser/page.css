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
