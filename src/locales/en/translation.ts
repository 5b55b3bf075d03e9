import { auth } from './auth';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { errors } from './errors';
import { feed } from './feed';
import { gifts } from './gifts';
import { location } from './location';
import { moderation } from './moderation';
import { premium } from './premium';
import { profile } from './profile';
import { promote } from './promote';
import { safety } from './safety';
import { settings } from './settings';
import { setup } from './setup';
import { viewers } from './viewers';
import { wallet } from './wallet';

export const en = {
  auth,
  catalog,
  chat,
  common,
  discover,
  errors,
  feed,
  gifts,
  location,
  moderation,
  premium,
  profile,
  promote,
  safety,
  settings,
  setup,
  viewers,
  wallet,
};
