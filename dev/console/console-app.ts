import path from 'node:path';

import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z, ZodError } from 'zod/v3';

import type { ClockOffset } from './clock-offset';
import { renderConsolePage, type TestLogin } from './console-page';
import { addRecord, type MailRecord, type PushRecord } from './records';

export interface ConsoleDependencies {
  testLogins: readonly TestLogin[];
  mail: MailRecord[];
  clockOffset: ClockOffset;
  runScheduledJobs(): Promise<void>;
}

const MAX_OFFSET_MS = 10 * 365 * 24 * 60 * 60 * 1000;
const clockSchema = z.object({
  offsetMs: z.coerce.number().int().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS),
});
const pushSchema = z
  .object({ userId: z.string(), title: z.string(), body: z.string() })
  .passthrough();

/** The app polls the clock and the pushes from Metro's origin. Mail stays same-origin. */
const allowAnyOrigin: RequestHandler = (_request, response, next) => {
  response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
  next();
};

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response
    .status(error instanceof ZodError ? 400 : 500)
    .type('text')
    .send(error.message);
};

export function createConsoleApp(dependencies: ConsoleDependencies): Express {
  const { testLogins, mail, clockOffset, runScheduledJobs } = dependencies;
  const pushes: PushRecord[] = [];
  const app = express();
  app.use(express.json(), express.urlencoded(), express.static(path.join(__dirname, 'public')));
  app.use(['/api/clock', '/api/pushes'], allowAnyOrigin);

  app.get('/', (_request, response) => {
    response.send(renderConsolePage({ testLogins, mail, pushes, offsetMs: clockOffset.read() }));
  });
  app.post('/clock', async (request, response) => {
    clockOffset.write(clockSchema.parse(request.body).offsetMs);
    await runScheduledJobs();
    response.redirect(303, '/');
  });
  app.post('/jobs', async (_request, response) => {
    await runScheduledJobs();
    response.redirect(303, '/');
  });

  app.get('/api/clock', (_request, response) => {
    response.json({ offsetMs: clockOffset.read() });
  });
  app.get('/api/mail', ({ query: { to } }, response) => {
    response.json(mail.filter((record) => !to || record.to.includes(String(to).toLowerCase())));
  });
  app.get('/api/pushes', ({ query: { userId } }, response) => {
    response.json(pushes.filter((record) => !userId || record.userId === userId));
  });
  app.post('/api/pushes', (request, response) => {
    addRecord(pushes, { ...pushSchema.parse(request.body), receivedAt: Date.now() });
    response.sendStatus(204);
  });

  app.use(sendError);
  return app;
}
