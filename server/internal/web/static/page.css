@font-face {
  font-family: "IBM Plex Sans Arabic";
  src: url("IBMPlexSansArabic_400Regular.ttf");
  font-display: swap;
}
@font-face {
  font-family: "IBM Plex Sans Arabic";
  src: url("IBMPlexSansArabic_700Bold.ttf");
  font-weight: 700;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

html {
  background: linear-gradient(#08222e, #020406 300px) no-repeat #020406;
  color-scheme: dark;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 430px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 18px;
  color: #f4f8ff;
  font:
    15px/24px "IBM Plex Sans Arabic",
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 22px;
  font-weight: 700;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 12px;
  padding-block: 24px;
  text-align: center;
}
h1 {
  font-size: 30px;
  line-height: 44px;
}
p {
  color: #a9bed5;
}
small {
  color: #8093ac;
  font-size: 12px;
}

.card {
  padding: 16px;
  border: 1px solid #243041;
  border-radius: 20px;
  background: #131a24;
}
.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  border: 0;
  border-radius: 18px;
  background: linear-gradient(225deg, #1ad3ef, #17bcd9);
  color: #03141e;
  font: inherit;
  font-size: 17px;
  font-weight: 700;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.button.secondary {
  border: 1px solid #243041;
  background: #131a24;
  color: #f4f8ff;
}
