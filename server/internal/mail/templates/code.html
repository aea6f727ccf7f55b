<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your sign-in code</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f0ed">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="
        max-width: 480px;
        font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
        color: #221a1b;
      "
    >
      <tr>
        <td
          style="
            padding: 22px 28px;
            background: #5c0f22;
            border-bottom: 3px solid #ebc987;
            border-radius: 12px 12px 0 0;
            color: #ffffff;
            font:
              bold 22px/28px Georgia,
              serif;
          "
        >
          Congress Agenda
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; background: #ffffff; border-radius: 0 0 12px 12px">
          <h1
            style="
              margin: 0 0 16px;
              font:
                bold 24px/30px Georgia,
                serif;
            "
          >
            Your sign-in code
          </h1>
          <p
            style="
              margin: 0 0 20px;
              padding: 18px 0;
              background: #fbe7ea;
              border-radius: 10px;
              color: #a31d37;
              font-size: 36px;
              font-weight: bold;
              letter-spacing: 8px;
              line-height: 44px;
              text-align: center;
            "
          >
            {{.Code}}
          </p>
          <p style="margin: 0; font-size: 16px; line-height: 24px">
            Type it where you asked for it. It works once and expires {{.LifetimeMinutes}} minutes
            after your request.
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #6a5f60; font-size: 13px; line-height: 19px">
          If you did not ask for a code, you can ignore this email. Nobody can sign in without it,
          and the organising team will never ask you for it.
        </td>
      </tr>
    </table>
  </body>
</html>
