<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Kavua outbox</title>
<style>
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui; color: #1f2937; background: #f9fafb; }
  article { margin: 12px 0; padding: 16px; border-radius: 12px; background: white; box-shadow: 0 1px 3px #11182714; overflow-wrap: anywhere; }
  article p { margin: 4px 0; white-space: pre-wrap; }
  small { color: #6b7280; }
  a { margin-inline-end: 12px; color: #047857; }
</style>
<h1>Outbox</h1>
<p>The dev server sends nothing. These are the messages it would have sent, newest first.</p>
{{range .}}
<article>
  <small>{{.SentAt.Format "Jan 2 15:04 MST"}} · {{.Channel}} to {{.To}} · {{.Type}}{{.Subject}}</small>
  <p dir="auto">{{.Body}}</p>
  {{range findLinks .Body}}<a href="{{.}}" target="_blank">Open link</a>{{end}}
</article>
{{else}}
<article>No messages yet.</article>
{{end}}
</html>
