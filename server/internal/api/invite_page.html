<!doctype html>
<html lang="{{.Text.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    {{- if .Code}}
    <meta property="og:title" content="{{.Text.Title}}" />
    <meta property="og:description" content="{{.Text.Summary}}" />
    <title>{{.Text.Title}}</title>
    {{- else}}
    <title>{{.Text.InvalidTitle}}</title>
    {{- end}}
    <style>
      :root {
        --background: #ffffff;
        --surface: #f8f8f8;
        --border: #e6e6e6;
        --text: #282c3f;
        --text-muted: #656979;
        --primary: #fc8019;
        --on-primary: #282c3f;
        --primary-text: #b84e00;
        --primary-tint: #fff3e8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #121212;
          --surface: #1e1e1e;
          --border: #333333;
          --text: #f2f2f2;
          --text-muted: #a6a9b5;
          --primary-text: #ff9a47;
          --primary-tint: #33220f;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        background: var(--background);
        color: var(--text);
        font: 1rem/1.5 system-ui, -apple-system, Roboto, sans-serif;
      }
      main { display: grid; gap: 16px; max-width: 440px; margin: 0 auto; padding: 32px 20px; }
      header { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; font-size: 1.25rem; font-weight: 700; }
      h1 { font-size: 1.875rem; line-height: 1.15; letter-spacing: -0.02em; }
      h2 { font-size: 1.125rem; }
      .muted { color: var(--text-muted); }
      .caption { font-size: 0.8125rem; text-align: center; }
      .card { display: grid; gap: 12px; padding: 20px; border-radius: 16px; background: var(--surface); }
      .invite { margin-top: 8px; background: var(--primary-tint); text-align: center; }
      .label { color: var(--primary-text); font-size: 0.875rem; font-weight: 600; }
      .code {
        font: 700 clamp(1.5rem, 9vw, 2.125rem)/1.2 ui-monospace, 'Roboto Mono', monospace;
        letter-spacing: 0.12em;
        -webkit-user-select: all;
        user-select: all;
      }
      .button {
        display: grid;
        flex: 1;
        place-items: center;
        min-height: 52px;
        padding: 8px 12px;
        border: 1px solid var(--border);
        border-radius: 12px;
        color: var(--text);
        font-weight: 600;
        text-decoration: none;
      }
      .button.primary { margin-top: 4px; border: 0; background: var(--primary); color: var(--on-primary); }
      .button:active { opacity: 0.7; }
      .stores { display: flex; gap: 12px; }
      ol { display: grid; gap: 12px; padding: 0; counter-reset: step; }
      li { display: flex; gap: 12px; }
      li::before {
        flex: 0 0 1.625rem;
        height: 1.625rem;
        border-radius: 8px;
        background: var(--primary-tint);
        color: var(--primary-text);
        font-size: 0.875rem;
        font-weight: 700;
        line-height: 1.625rem;
        text-align: center;
        content: counter(step);
        counter-increment: step;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg width="44" height="44" viewBox="0 0 100 100" aria-hidden="true">
          <rect width="100" height="100" rx="26" fill="#fc8019" />
          <path fill="#ffffff" d="M50 17a25 25 0 0 0-25 25c0 14.5 14.5 31.5 22.3 39.8a3.7 3.7 0 0 0 5.4 0C60.5 73.5 75 56.5 75 42a25 25 0 0 0-25-25Z" />
          <path fill="none" stroke="#282c3f" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" d="M50 29.5V43l9.5 6" />
        </svg>
        Rendeu
      </header>
      {{- if .Code}}
      <h1>{{.Text.Title}}</h1>
      <p class="muted">{{.Text.Summary}}</p>
      <section class="card invite">
        <p class="label">{{.Text.CodeLabel}}</p>
        <p class="code" translate="no">{{.Code}}</p>
        <a class="button primary" href="rendeu://invite/{{.Code}}">{{.Text.OpenButton}}</a>
      </section>
      <section class="card">
        <h2>{{.Text.StepsTitle}}</h2>
        <ol>
          {{- range .Text.Steps}}
          <li>{{.}}</li>
          {{- end}}
        </ol>
        {{- if or .AppStoreURL .PlayStoreURL}}
        <div class="stores">
          {{- with .AppStoreURL}}<a class="button" href="{{.}}">App Store</a>{{end}}
          {{- with .PlayStoreURL}}<a class="button" href="{{.}}">Google Play</a>{{end}}
        </div>
        {{- end}}
      </section>
      <p class="muted caption">{{.Text.Terms}}</p>
      {{- else}}
      <h1>{{.Text.InvalidTitle}}</h1>
      <p class="muted">{{.Text.InvalidHelp}}</p>
      {{- end}}
    </main>
  </body>
</html>
