import {
  BUILT_IN_TILES,
  CARD_LIMITS,
  CARD_SOURCES,
  type CardSource,
  type CustomCardInput,
} from '@owner-dashboard/shared';
import { Router } from 'express';
import Joi from 'joi';
import type { Database } from '@/database/database';
import { optionalTextField } from '@/middleware/record-fields';
import { textField, validate } from '@/middleware/validate';
import {
  addCard,
  cardNames,
  changeCard,
  chooseTiles,
  customCards,
  removeCard,
  tileSetup,
} from './tile-setup.service';

const source = Joi.valid(...CARD_SOURCES).required();

const tilesSchema = Joi.object<{ tiles: string[] }>({
  tiles: Joi.array()
    .max(BUILT_IN_TILES.length + CARD_LIMITS.cards)
    .items(Joi.string())
    .unique()
    .required(),
});

const cardSchema = Joi.object<CustomCardInput>({
  title: textField(CARD_LIMITS.titleLength).required(),
  titleAr: optionalTextField(CARD_LIMITS.titleLength),
  source,
  names: Joi.array().min(1).max(CARD_LIMITS.names).items(textField()).required(),
});

const namesSchema = Joi.object<{ source: CardSource; search: string }>({
  source,
  search: optionalTextField().default(''),
}).unknown();

/** Head Office's routes for Home's tiles and the company's own cards. */
export function tileSetupRoutes(database: Database): Router {
  return Router()
    .get('/tiles', async (_request, response) => {
      response.json(await database.read(tileSetup));
    })
    .put('/tiles', async (request, response) => {
      const { tiles } = validate(tilesSchema, request.body);
      response.json(await database.write((db) => chooseTiles(db, tiles)));
    })
    .get('/custom-cards', async (_request, response) => {
      response.json({ cards: await database.read(customCards) });
    })
    .get('/custom-cards/names', async (request, response) => {
      const query = validate(namesSchema, request.query);
      response.json(await database.read((db) => cardNames(db, query.source, query.search)));
    })
    .post('/custom-cards', async (request, response) => {
      const card = validate(cardSchema, request.body);
      response.json(await database.write((db) => addCard(db, card)));
    })
    .put('/custom-cards/:id', async (request, response) => {
      const card = validate(cardSchema, request.body);
      response.json(await database.write((db) => changeCard(db, request.params.id, card)));
    })
    .delete('/custom-cards/:id', async (request, response) => {
      await database.write((db) => removeCard(db, request.params.id));
      response.status(204).end();
    });
}
