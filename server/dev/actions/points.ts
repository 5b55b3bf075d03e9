import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../src/database/transaction.js';
import { publishAccountChange } from '../../src/rules/account-events.js';
import { recordPointEntry } from '../../src/rules/ledger.js';
import type { DevAction } from './action.js';

const ADDED_POINTS = 500;

export const pointsActions: DevAction[] = [
  {
    name: 'add-points',
    label: `Add ${ADDED_POINTS} points`,
    async run(context, { memberId }) {
      await runTransaction(context.database, (transaction) =>
        recordPointEntry(transaction, {
          userId: memberId,
          delta: ADDED_POINTS,
          reason: 'purchase',
          refId: randomUUID(),
          createdAt: context.clock.now(),
        }),
      );
      publishAccountChange(context, memberId);
    },
  },
];
