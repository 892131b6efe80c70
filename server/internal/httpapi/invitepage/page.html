<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="theme-color" content="#0E1014">
    <title>{{.Title}} · Sideout</title>
    <meta name="description" content="{{.Description}}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Sideout">
    <meta property="og:title" content="{{.Title}}">
    <meta property="og:description" content="{{.Description}}">
    <meta property="og:image" content="{{.PublicURL}}/invite-assets/preview-{{.Surface}}.png">
    <meta property="og:image:width" content="1200">
    <meta property="og:image:height" content="630">
    <meta name="twitter:card" content="summary_large_image">
    <link rel="icon" href="/invite-assets/mark.svg">
    <link rel="stylesheet" href="/invite-assets/page.css">
  </head>
  <body>
    <header><img src="/invite-assets/mark.svg" alt="" width="32" height="32">Sideout</header>
    <main>
      <article>
        <svg class="artwork {{.Surface}}" viewBox="0 40 800 470" aria-hidden="true">
          <path class="court" d="M50 242 731 21 751 317 71 539Z"/>
          <path class="attack-lines" d="M277 168 298 465 M504 95 524 391"/>
          <g opacity="0.18">
            <path d="M388 98 468 95 493 458 413 461Z"/>
            <ellipse rx="32" ry="22" transform="translate(590 245) rotate(-30)"/>
          </g>
          <path class="net" d="M388 98 413 461"/>
          <circle cx="388" cy="98" r="14"/>
          <circle cx="413" cy="461" r="14"/>
          <image href="/invite-assets/mark.svg" x="528" y="123" width="64" height="64"/>
        </svg>
        <div class="content">
          {{- with .Label}}
          <p class="label">{{.}}</p>
          {{- end}}
          <h1 dir="auto">{{.Title}}</h1>
          {{- with .Details}}
          <dl>
            {{- range .}}
            <dt>{{.Name}}</dt>
            <dd>{{.Value}}</dd>
            {{- end}}
          </dl>
          {{- end}}
          {{- with .Notice}}
          <p class="notice {{.Tone}}">{{.Text}}</p>
          {{- end}}
        </div>
      </article>
      {{- if .Code}}
      <a class="button primary" href="{{.AppURL}}">Open in Sideout</a>
      <section>
        <h2 class="label">Invite code</h2>
        <p class="code">{{slice .Code 0 5}} {{slice .Code 5}}</p>
        <p>You can also type it in the app, under “Have an invite?”.</p>
      </section>
      <section>
        <h2 class="label">No app yet? It’s free</h2>
        {{- if or .AppStoreURL .PlayStoreURL}}
        <div class="stores">
          {{- with .AppStoreURL}}
          <a class="button" href="{{.}}">App Store</a>
          {{- end}}
          {{- with .PlayStoreURL}}
          <a class="button" href="{{.}}">Google Play</a>
          {{- end}}
        </div>
        {{- end}}
        <p>Install, then tap this link again.</p>
      </section>
      {{- end}}
    </main>
  </body>
</html>
