.wide-layout {
  flex: 1;
  min-height: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  background: light-dark(#dfe1e9, #0b0a11);
  color: light-dark(#252233, #f4f3f8);
  font: 14px/20px Commissioner-Regular, sans-serif;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border-radius: 44px;
  overflow: hidden;
  box-shadow: 0 0 0 8px #252233, 0 24px 60px #0004;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
.phone::before {
  top: 10px;
  width: 110px;
  height: 28px;
  background: #000;
}
.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #888;
}

#panel {
  width: 340px;
  max-height: 100%;
  overflow-y: auto;
}
#panel h1 {
  margin: 0;
  font: 20px/26px Commissioner-Bold;
}
#panel h2 {
  margin: 0;
  width: 100%;
  font: 14px/20px Commissioner-SemiBold;
}
#panel p {
  margin: 0;
  width: 100%;
}
#panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: light-dark(#fff, #211e2e);
}
#panel label {
  width: 100%;
  display: flex;
  align-items: center;
  justify-content: space-between;
}
#panel code {
  font-size: 13px;
  user-select: all;
}
#panel button,
#panel select {
  padding: 5px 10px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#eef1f2, #2e2a3f);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
