import { accounts } from './20270107T1000-accounts';
import { sites } from './20270107T1010-sites';
import { readings } from './20270107T1020-readings';
import { rollUps } from './20270107T1030-roll-ups';
import { alerts } from './20270107T1040-alerts';
import { notifications } from './20270107T1050-notifications';
import { feeds } from './20270107T1100-feeds';
import { alertLastReading } from './20270109T1000-alert-last-reading';

/** In the order they run. A released migration is never edited: add another. */
export const MIGRATIONS = {
  '20270107T1000-accounts': accounts,
  '20270107T1010-sites': sites,
  '20270107T1020-readings': readings,
  '20270107T1030-roll-ups': rollUps,
  '20270107T1040-alerts': alerts,
  '20270107T1050-notifications': notifications,
  '20270107T1100-feeds': feeds,
  '20270109T1000-alert-last-reading': alertLastReading,
};
