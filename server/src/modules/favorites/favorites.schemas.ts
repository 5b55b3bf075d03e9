import { createPageSchema } from '../../http/paging.js';
import { memberSummarySchema } from '../../rules/member-summary.js';

export const favoritesPageSchema = createPageSchema(memberSummarySchema).meta({
  id: 'FavoritesPage',
});
