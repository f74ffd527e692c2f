<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev console · Tenlo</title>
    <link rel="icon" href="images/logo.svg" />
    <link rel="stylesheet" href="font/index.css" />
    <link rel="stylesheet" href="layout.css" />
    <link rel="stylesheet" href="controls.css" />
    <link rel="stylesheet" href="phones.css" />
    <script type="importmap">
      {
        "imports": {
          "@tenlo/domain/coordinates": "./domain/coordinates.js",
          "@tenlo/domain/face": "./domain/face.js",
          "@tenlo/domain/imei": "./domain/imei.js",
          "@tenlo/domain/palettes": "./domain/palettes.js"
        }
      }
    </script>
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <img src="images/logo.svg" alt="" width="40" height="40" />
      <h1>Tenlo dev console</h1>
      <span class="tag" id="backend" data-tone="brand"></span>
      <nav class="row">
        <button id="open-back-office" data-needs-database>Open the back office</button>
        <a class="button primary" id="open-preview" target="_blank" hidden>Open the preview</a>
      </nav>
    </header>

    <main>
      <section>
        <h2>Test logins</h2>
        <p class="hint">Sign in with an email code. It arrives in the inbox.</p>
        <ul id="logins" class="list"></ul>
      </section>

      <section class="inbox">
        <h2>Inbox</h2>
        <p class="hint">Click a code to copy it, or an email to read it.</p>
        <ul id="emails" class="list"></ul>
      </section>

      <div class="column">
        <section>
          <h2>Invite an employee</h2>
          <form id="invitation-form">
            <div class="row">
              <label
                >Company
                <select name="companyIndex"></select
              ></label>
              <label>
                Role
                <select name="role">
                  <option value="associate">Associate</option>
                  <option value="supervisor">Supervisor</option>
                  <option value="admin">Administrator</option>
                </select>
              </label>
            </div>
            <div class="row">
              <label
                >Email <input name="email" type="email" placeholder="ana@norte.test" required
              /></label>
              <button>Invite</button>
            </div>
          </form>
        </section>
        <section>
          <h2>Face check</h2>
          <form id="face-form" class="row">
            <label>
              Result
              <select name="result">
                <option value="pass">Pass</option>
                <option value="fail">Fail</option>
                <option value="spoof">Spoof</option>
                <option value="real" data-needs-database>Real verifier</option>
              </select>
            </label>
            <label
              >Failure reason
              <select name="failureReason"></select
            ></label>
          </form>
          <p class="hint" data-needs-database>The real verifier needs a phone’s camera.</p>
        </section>
      </div>

      <section class="wide" data-needs-database>
        <div class="row toolbar">
          <div class="grow">
            <h2>Simulated phones</h2>
            <p class="hint" id="phone-count"></p>
          </div>
          <label
            >Find a phone <input id="phone-search" type="search" placeholder="IMEI or model"
          /></label>
          <form id="connection-form" class="row" autocomplete="off">
            <label>IMEI to connect <input name="imei" placeholder="15 digits" required /></label>
            <label
              >Activation code
              <input name="activationCode" placeholder="As the app shows it" required
            /></label>
            <button>Connect</button>
          </form>
        </div>
        <ul id="phones"></ul>
      </section>

      <section>
        <h2>Preview location</h2>
        <form id="location-form">
          <div class="row">
            <label
              >Position
              <select name="storeId">
                <option value="">Elsewhere</option>
              </select></label
            >
            <label>
              Location state
              <select name="locationState">
                <option value="granted">Granted</option>
                <option value="denied">Denied</option>
                <option value="disabled">Turned off</option>
                <option value="approximate">Approximate</option>
                <option value="timeout">Times out</option>
              </select>
            </label>
          </div>
          <div class="row">
            <label>Preview coordinates <input name="coordinates" /></label>
            <label>Accuracy (m) <input name="accuracyM" type="number" min="0" /></label>
          </div>
          <label class="checkbox"
            ><input name="mocked" type="checkbox" /> Report a mock location</label
          >
        </form>
      </section>

      <section>
        <h2>Preview camera</h2>
        <label>
          Camera permission
          <select id="camera-permission">
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <form id="barcode-form" class="row" autocomplete="off">
          <label
            >Barcode <input name="barcode" placeholder="Any text, or a sample IMEI" required
          /></label>
          <button>Scan</button>
        </form>
        <div class="row" id="sample-imeis">
          <button class="chip" value="eligible">Eligible</button>
          <button class="chip" value="blocklisted">Blocklisted</button>
          <button class="chip" value="unknownModel">Unknown model</button>
        </div>
      </section>

      <section>
        <h2>Move a store to you</h2>
        <form id="store-form" autocomplete="off">
          <label
            >Store
            <select name="storeId"></select
          ></label>
          <div class="row">
            <label
              >Your coordinates <input name="coordinates" placeholder="19.4326, -99.1332" required
            /></label>
            <button>Move</button>
          </div>
          <div class="row">
            <button class="chip" type="button" id="locate">Use this browser’s location</button>
          </div>
        </form>
      </section>

      <section class="clock">
        <div class="row toolbar">
          <div class="grow">
            <h2>Server clock</h2>
            <p class="hint" id="server-time"></p>
          </div>
          <div class="row" id="clock-steps">
            <button class="chip" value="900">+15 minutes</button>
            <button class="chip" value="43200">+12 hours</button>
            <button class="chip" value="259200">+72 hours</button>
            <button class="chip" value="604800">+7 days</button>
          </div>
        </div>
      </section>
    </main>

    <output id="toast"></output>
  </body>
</html>
