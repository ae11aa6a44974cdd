<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Text.Subject}}</title>
  </head>
  <body style="margin: 0; background: #ffffff; color: #282c3f; font: 16px/1.5 -apple-system, Roboto, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 32px 20px">
      <p style="margin: 0 0 24px; color: #b84e00; font-size: 24px; font-weight: 700">Rendeu</p>
      <p style="margin: 0 0 12px">{{.Text.Introduction}}</p>
      <p style="margin: 0 0 12px; padding: 20px; border-radius: 16px; background: #fff3e8; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.Code}}</p>
      <p style="margin: 0 0 24px">{{.Text.Validity}}</p>
      <p style="margin: 0; color: #656979; font-size: 13px">{{.Text.Disclaimer}}</p>
    </div>
  </body>
</html>
