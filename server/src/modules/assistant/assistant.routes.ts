import { randomUUID } from 'node:crypto';
import {
  CONTEXT_TURNS,
  LANGUAGES,
  PERIODS,
  QUESTION_MAX_LENGTH,
  type AssistantTurn,
} from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { AppContext, ModuleRoutes } from '@/context';
import { callerOf } from '@/middleware/caller';
import { formatOf } from '@/middleware/locale';
import { textField, validate } from '@/middleware/validate';
import { notFound } from '@/refusal';
import { toIso } from '@/time/instants';
import { answersText } from './answers/answers.text';
import { replyTo, type Question } from './assistant.service';
import { flagAnswer, keepAnswer, listFlagged } from './flags.service';

const key = textField(200);

const turnSchema = Joi.object({
  role: Joi.string().valid('user', 'assistant').required(),
  text: Joi.string()
    .allow('')
    .default('')
    .when('role', { is: 'user', then: Joi.string().max(QUESTION_MAX_LENGTH) }),
  understood: Joi.object({ topic: key.required(), scope: key.required(), period: key.required() })
    .unknown()
    .allow(null),
  focus: key,
}).unknown();

const questionSchema = Joi.object<Question>({
  conversationId: key.default(() => randomUUID()),
  text: textField(QUESTION_MAX_LENGTH).required(),
  lastTurns: Joi.array().max(CONTEXT_TURNS).items(turnSchema).default([]),
  lang: Joi.string().valid(...LANGUAGES),
  scope: key.default('all'),
  period: Joi.string()
    .valid(...PERIODS)
    .default('today'),
}).unknown();

const flagSchema = Joi.object<{ turnId: string }>({ turnId: key.required() }).unknown();
const pageSchema = Joi.object<{ cursor: number }>({
  cursor: Joi.number().integer().min(0).empty('').default(0),
}).unknown();

export function assistantRoutes({ database, clock, logger }: AppContext): ModuleRoutes {
  // An answer is sent before it is stored, so that it never waits behind an import. A thumbs-down waits for it.
  const storing = new Map<string, Promise<unknown>>();

  const phone = Router()
    .post('/assistant/ask', async (request, response) => {
      const question = validate(questionSchema, request.body);
      const { deviceId, staffName } = callerOf(request);
      const [id, instant] = [randomUUID(), clock()];
      const { text, cards, lang, query, summary } = await database.read((db) =>
        replyTo(db, question, instant, formatOf(request)),
      );
      response.json({
        id,
        conversationId: question.conversationId,
        role: 'assistant',
        text,
        cards,
        createdAt: toIso(instant),
        flaggedWrong: false,
        understood: query && { topic: query.topic, scope: query.scope, period: query.period },
        focus: query?.focus,
        lang,
      } satisfies AssistantTurn);
      const record = {
        id,
        device_id: deviceId,
        staff_name: staffName,
        question: question.text,
        answer: text,
        understood: summary,
        asked_at: instant,
      };
      const stored = database
        .write((db) => keepAnswer(db, record))
        .catch((error: unknown) => logger.error(`An assistant answer was not stored: ${String(error)}`));
      storing.set(
        id,
        stored.finally(() => storing.delete(id)),
      );
    })
    .post('/assistant/flag', async (request, response) => {
      const { turnId } = validate(flagSchema, request.body);
      await storing.get(turnId);
      const found = await database.write((db) => flagAnswer(db, turnId, callerOf(request).deviceId, clock()));
      if (!found) throw notFound(answersText(formatOf(request)).tooOld);
      response.json({ turnId, flaggedWrong: true });
    });

  const office = Router().get('/assistant/flags', async (request, response) => {
    const { cursor } = validate(pageSchema, request.query);
    response.json(await database.read((db) => listFlagged(db, cursor, clock())));
  });
  return { phone, office };
}
