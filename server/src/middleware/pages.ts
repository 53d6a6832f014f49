import { Router, static as staticFiles, type RequestHandler } from 'express';
import { noSuchRoute } from './errors';
import { formatOf } from './locale';
import { serverText } from './server.text';

/** A built single-page app: its files, and its page for any other path that names no file. */
export function singlePageApp(folder: string): Router {
  return Router()
    .use(staticFiles(folder))
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: folder }))
    .use(noSuchRoute);
}

/** For somebody who scans the QR code with the phone's camera instead of the app. The code stays after the `#`. */
export const pairPage: RequestHandler = (request, response) => {
  const format = formatOf(request);
  const { pairTitle, pairSteps } = serverText(format);
  response.send(`<!doctype html>
<html lang="${format.language}" dir="${format.language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>${pairTitle}</title>
<body style="font: 1.1rem/1.5 system-ui, sans-serif; max-width: 30rem; margin: 15vh auto; padding: 0 1.5rem">
<h1>${pairTitle}</h1>
<p>${pairSteps}</p>
</body>
</html>`);
};
