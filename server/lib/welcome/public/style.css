/* The colours and sizes are those of app/src/theme.js. */
body {
    margin: 0;
    background: #0a0e14;
    color: rgba(255, 255, 255, 0.9);
    font:
        16px/22px Roboto,
        system-ui,
        sans-serif;
    -webkit-text-size-adjust: 100%;
}
main {
    max-width: 600px;
    margin: 0 auto;
    padding: 20px 20px 32px;
}
h1,
h2,
b,
.button {
    font-weight: 500;
}
h1 {
    margin: 0;
    font-size: 24px;
    line-height: 30px;
}
h2 {
    margin: 0;
    font-size: 20px;
    line-height: 26px;
}
p {
    margin: 12px 0;
}
b {
    color: #fff;
    font-weight: 600;
}
ol {
    margin: 20px 0 0;
    padding: 0;
    list-style: none;
    counter-reset: step;
}
li {
    padding: 16px 0 8px;
    border-top: 1px solid rgba(255, 255, 255, 0.14);
    counter-increment: step;
}
h2::before {
    content: counter(step) ". ";
    color: rgba(255, 255, 255, 0.64);
}
code {
    display: block;
    font:
        16px/24px ui-monospace,
        Menlo,
        monospace;
    overflow-wrap: anywhere;
    -webkit-user-select: all;
    user-select: all;
}
#fingerprint {
    max-width: 24ch;
}
.muted {
    color: rgba(255, 255, 255, 0.64);
}
.warning {
    color: #ffc857;
}
.button {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin: 12px 0;
    padding: 11px 20px;
    border: 0;
    border-radius: 22px;
    background: rgba(255, 255, 255, 0.12);
    color: inherit;
    font: inherit;
    text-align: center;
    text-decoration: none;
}
.button:active {
    opacity: 0.55;
}
.primary {
    background: rgba(255, 255, 255, 0.9);
    color: #0a0e14;
}
[hidden] {
    display: none;
}
