import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {LANGUAGES} from '@workplace/core';
import {userIdFor} from '../accounts/users';
import type {Context} from '../area';
import {storeMedia} from '../media';
import {insertItem} from './items';
import {SAMPLES} from './samples';

const SEED = {name: 'first-samples'};
/** Files and items need an owner. This is no valid address, so nobody can sign in with it. */
const SAMPLES_AUTHOR = 'samples@';
/** The build copies it beside the bundle. */
const AUDIO = new URL('./sample.mp3', import.meta.url);

/** Adds the samples at a database's first start, once however many servers start together. */
export async function seedSamples(context: Context): Promise<void> {
  const {db} = context;
  const seeds = db.sql.selectFrom('learningSeeds').select('name').where('name', '=', SEED.name);
  if (await seeds.executeTakeFirst()) {
    return;
  }
  const startedAt = Date.now();
  const authorId = await db.write(tx => userIdFor(tx, SAMPLES_AUTHOR));
  const bytes = await readFile(AUDIO);
  // A file has one holder. A server that loses the race leaves its copies to the clean-up.
  const audio = {
    en: await storeMedia(context, authorId, bytes),
    zh: await storeMedia(context, authorId, bytes),
  };
  await db.write(async tx => {
    const {numInsertedOrUpdatedRows} = await tx.sql
      .insertInto('learningSeeds')
      .values(SEED)
      .onConflict(clash => clash.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) {
      return;
    }
    for (const [index, {track, category, spoken, ...texts}] of SAMPLES.entries()) {
      for (const language of LANGUAGES) {
        const publishedAt = startedAt - 1 - index;
        await insertItem(
          tx,
          {id: randomUUID(), authorId, track, weekOf: null, sampleLanguage: language, publishedAt},
          {...texts[language], category, audioUrl: spoken ? audio[language] : null},
        );
      }
    }
  });
}
