import { costShareTile } from './cost-share';

export const foodCostTile = costShareTile('food', 'share');
