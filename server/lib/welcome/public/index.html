<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>Welcome to Home Camera</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/welcome/style.css" />
        <script type="module" src="/welcome/check.js"></script>
    </head>
    <body>
        <main>
            <h1>Welcome to Home Camera</h1>
            <p class="muted">
                Your photos travel encrypted. For that, each phone has to trust your
                server once, whether it uses Safari or the iPhone app.
            </p>
            <ol>
                <li data-certificate>
                    <h2>Download the certificate</h2>
                    <p>Do this in Safari, and choose <b>Allow</b>.</p>
                    <a class="button" href="/certificate.crt">Download</a>
                </li>
                <li data-certificate>
                    <h2>Compare it, then install it</h2>
                    <p>
                        Open <b>Settings › Profile Downloaded › More Details</b> and tap
                        the certificate. Its SHA-256 fingerprint is at the foot:
                    </p>
                    <code id="fingerprint"></code>
                    <p>
                        It must also match the one <b>on the computer</b>, because this
                        page is not encrypted. If it does, go back and tap <b>Install</b>.
                        If not, remove it.
                    </p>
                </li>
                <li data-certificate>
                    <h2>Turn on trust</h2>
                    <p>
                        In <b>Settings › General › About › Certificate Trust Settings</b>,
                        turn on <b>Home Camera</b>. Then come back here.
                    </p>
                </li>
                <li>
                    <h2>Go on to the app</h2>
                    <p id="verdict" role="status">Checking…</p>
                    <button id="again" class="button" type="button">Check again</button>
                    <div id="ready" hidden>
                        <p>
                            Now scan the computer's QR code for Safari, which carries the
                            setup code. Or continue, and enter the code under
                            <b>Settings › Server and pairing</b>.
                        </p>
                        <a id="continue" class="button primary">Continue</a>
                        <p class="muted">In the iPhone app, the address is</p>
                        <code id="address"></code>
                    </div>
                </li>
            </ol>
        </main>
    </body>
</html>
