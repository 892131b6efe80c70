<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sideout inbox</title>
    <style>
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 32px 20px;
        background: #0e1014;
        color: #f5f6f8;
        font:
          15px/22px Inter,
          system-ui,
          sans-serif;
      }
      header {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 16px;
        margin-bottom: 24px;
      }
      h1 {
        margin: 0;
        font:
          italic 800 34px/38px 'Barlow Condensed',
          'Arial Narrow',
          sans-serif;
        text-transform: uppercase;
      }
      header a {
        padding: 11px 20px;
        border-radius: 14px;
        background: #ffc526;
        color: #0e1014;
        font-weight: 700;
        text-decoration: none;
      }
      article {
        margin-bottom: 12px;
        padding: 16px 20px;
        border: 1px solid #2e3342;
        border-radius: 18px;
        background: #181b22;
        overflow-wrap: anywhere;
      }
      article:first-of-type {
        border-color: #ffc526;
      }
      h2 {
        margin: 4px 0 8px;
        font-size: 18px;
      }
      p {
        margin: 0;
        white-space: pre-wrap;
      }
      .caption {
        color: #a9b0bf;
        font-size: 13px;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <h1>Sideout inbox</h1>
        <p class="caption">Mail from the development server lands here, newest first.</p>
      </div>
      <a href="">Refresh</a>
    </header>
    <main>
      {{range .}}
      <article>
        <p class="caption">To {{.Recipient}} · {{.ReceivedAt.Format "15:04:05"}}</p>
        <h2>{{.Subject}}</h2>
        <p>{{.Body}}</p>
      </article>
      {{else}}
      <article>
        <h2>No mail yet</h2>
        <p>Ask for a sign-in code in the app, then refresh this page.</p>
      </article>
      {{end}}
    </main>
  </body>
</html>
